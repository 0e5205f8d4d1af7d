import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

const GENERATED_DIRECTORIES = ['src/api/generated', 'server/internal/openapi'];

function readGeneratedFiles(): Map<string, string> {
  const paths = GENERATED_DIRECTORIES.flatMap((directory) =>
    readdirSync(directory, { recursive: true, withFileTypes: true })
      .filter((entry) => entry.isFile())
      .map((entry) => join(entry.parentPath, entry.name)),
  );
  return new Map(paths.map((path) => [path, readFileSync(path, 'utf8')]));
}

const previousFiles = readGeneratedFiles();
execFileSync('npm', ['run', 'generate'], { stdio: 'inherit' });
const currentFiles = readGeneratedFiles();

const changedPaths = [...new Set([...previousFiles.keys(), ...currentFiles.keys()])].filter(
  (path) => previousFiles.get(path) !== currentFiles.get(path),
);
if (changedPaths.length > 0) {
  console.error(
    `These files did not match openapi.yaml and were regenerated:\n${changedPaths.join('\n')}`,
  );
  process.exitCode = 1;
}
