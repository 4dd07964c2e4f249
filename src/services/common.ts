export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export type Unsubscribe = () => void;
