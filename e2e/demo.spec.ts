import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { freePort } from '../scripts/postgres-cluster';
import { expect, signingPin, test, webRoot } from './support/fixtures';
import { JobScreen } from './support/job-screen';

/** The built command, as `npm start` runs it. */
async function serveDemo(dataDir: string, port: number) {
  const child = spawn(process.execPath, ['dist/cli.js', 'serve', '--demo', '--port', String(port)], {
    env: { ...process.env, MILLWRIGHT_DATA: dataDir, MILLWRIGHT_WEB: webRoot },
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (output += text));
  const exited = once(child, 'close');
  await expect.poll(() => output, { timeout: 60_000 }).toMatch(/is serving at|millwright: /);
  return { output, exited, stop: () => (child.kill(), exited) };
}

test('the demo job is done with a typed tag and a PIN, and survives a restart', async ({
  newPhone,
}, testInfo) => {
  const port = await freePort();
  const url = `http://localhost:${port}`;
  let demo = await serveDemo(testInfo.outputPath('data'), port);
  try {
    expect(demo.output).toContain(`serving at ${url}`);
    const tag = /tag is (\S+)\./.exec(demo.output)![1]!;
    expect(await (await fetch(`${url}/demo/labels`)).text()).toContain(tag);

    const second = await serveDemo(testInfo.outputPath('data'), port);
    expect(second.output).toContain(`Port ${port} is already in use`);
    expect((await second.exited)[0]).toBe(1);

    const phone = await newPhone({ url, path: '/work', signing: 'pin' });
    const { page } = phone;
    await phone.signIn('engineer@example.com', 'millwright');
    await phone.answerSigningOffer('pin');
    const row = page.getByRole('button', { name: /Replace drive-end seal/ });
    await row.waitFor();
    await phone.screenshot('demo-work');
    await row.click();

    const job = new JobScreen(page);
    await job.start();
    await job.tick('Isolate and lock off');
    await job.tick('Fit new seal');
    await phone.screenshot('demo-job');
    await job.tick('Run up, check for leaks');
    await job.setDowntime(60);
    await job.complete();
    await phone.typeTag(tag);
    const sign = page.getByRole('button', { name: 'Sign and complete' });
    await sign.waitFor();
    await phone.screenshot('demo-review');
    await sign.click();
    await page.getByRole('textbox', { name: 'Signing PIN' }).fill(signingPin);
    await page.getByRole('button', { name: 'Sign', exact: true }).click();
    await expect(page.getByText('Received', { exact: true })).toBeVisible();

    await demo.stop();
    demo = await serveDemo(testInfo.outputPath('data'), port);
    const supervisor = await newPhone({ url, path: '/approvals' });
    await supervisor.signIn('supervisor@example.com', 'millwright');
    await supervisor.answerSigningOffer('fingerprint');
    await supervisor.page.getByRole('button', { name: /Replace drive-end seal/ }).click();
    await expect(supervisor.page.getByRole('button', { name: 'Approve', exact: true })).toBeVisible();

    await supervisor.goto('/asset/P-101');
    await expect(supervisor.page.getByText(/Seal worn/).first()).toBeVisible();
    await supervisor.screenshot('demo-asset');
  } finally {
    await demo.stop();
  }
});
