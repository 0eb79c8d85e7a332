import type { LaunchOptions } from '@playwright/test';
import { execFileSync } from 'node:child_process';

/** Uses the executable in CHROMIUM_PATH, or `chromium` on PATH. */
export function getChromiumLaunchOptions(): LaunchOptions {
  return {
    executablePath: process.env.CHROMIUM_PATH ?? execFileSync('which', ['chromium']).toString().trim(),
    args: ['--disable-gpu', '--disable-quic'],
  };
}
