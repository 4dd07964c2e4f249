import { AndroidConfig } from 'expo/config-plugins';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

/** The keys of `contentsByPath` are relative to the app's `res` directory. */
export async function writeAndroidResources(
  projectRoot: string,
  contentsByPath: Record<string, string | Buffer>
): Promise<void> {
  const resourceDirectory = await AndroidConfig.Paths.getResourceFolderAsync(projectRoot);
  for (const [resourcePath, contents] of Object.entries(contentsByPath)) {
    const filePath = path.join(resourceDirectory, resourcePath);
    await mkdir(path.dirname(filePath), { recursive: true });
    await writeFile(filePath, contents);
  }
}
