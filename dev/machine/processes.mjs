import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { inRepo } from './paths.mjs';

const running = new Set();

process.on('exit', () => running.forEach((child) => child.kill()));

/** Starts a Node program that ends with this one. The end of its output is kept. */
export function startNode(args, { env, input, cwd = inRepo() } = {}) {
  const child = spawn(process.execPath, args, { cwd, env: { ...process.env, ...env } });
  let output = '';
  const keep = (chunk) => (output = (output + chunk).slice(-20_000));
  child.stdout?.on('data', keep);
  child.stderr?.on('data', keep);
  child.stdin.end(input);
  running.add(child);
  const ended = once(child, 'close').then(([code]) => {
    running.delete(child);
    return code;
  });
  const failure = () => new Error(`node ${args.join(' ')} failed\n${output}`);

  return {
    child,
    ended,
    output: () => output,
    async succeeded() {
      if ((await ended) !== 0) throw failure();
    },
    async answers(url) {
      while (running.has(child)) {
        const reply = await fetch(url).catch(() => null);
        if (reply?.ok) return;
        await sleep(50);
      }
      throw failure();
    },
    stop(signal) {
      child.kill(signal);
      return ended;
    },
  };
}

export const runNode = (args, options) => startNode(args, options).succeeded();
