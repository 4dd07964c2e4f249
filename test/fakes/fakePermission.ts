/** Like the system, it prompts only while the status is undetermined. */
export function createFakePermission() {
  const permission = { status: 'undetermined', promptAnswer: 'granted' };
  return {
    permission,
    getPermissionStatus: jest.fn(async () => permission.status),
    requestPermission: jest.fn(async () => {
      if (permission.status === 'undetermined') permission.status = permission.promptAnswer;
      return permission.status;
    }),
  };
}
