import './systemBanner.css';

const DURATION_MS = 10_000;

/** Shows what a phone would show outside the app. A tap closes it and calls `onPress`. */
export function showSystemBanner(title: string, body: string, onPress?: () => void): void {
  const heading = document.createElement('strong');
  heading.textContent = title;

  const banner = document.createElement('button');
  banner.className = 'system-banner';
  banner.append(heading, body);
  banner.addEventListener('click', () => {
    banner.remove();
    onPress?.();
  });
  document.body.append(banner);
  setTimeout(() => banner.remove(), DURATION_MS);
}
