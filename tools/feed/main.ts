import { runCli } from './cli';

runCli(process.argv.slice(2), Date.now()).then(({ exitCode, message }) => {
  (exitCode === 0 ? process.stdout : process.stderr).write(`${message}\n`);
  process.exitCode = exitCode;
});
