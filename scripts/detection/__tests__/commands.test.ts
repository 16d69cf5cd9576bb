import {spawnSync} from 'node:child_process';
import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';

const CODE_MESSAGE = {text: 'Use code 482913 to sign in', sender: null};
const SCAM_MESSAGE = {
  text: 'Account blocked, pay now at bit.ly/orlavn',
  sender: '+12025550187',
};
const directory = mkdtempSync(path.join(tmpdir(), 'textward-detection-'));

afterAll(() => rmSync(directory, {recursive: true}));

function runScript(name, args, input = '') {
  return spawnSync('npm', ['run', '-s', name, '--', ...args], {
    input,
    encoding: 'utf8',
  });
}

function toJsonLines(rows) {
  return rows.map(row => `${JSON.stringify(row)}\n`).join('');
}

function writeRows(rows) {
  const filePath = path.join(directory, 'rows.jsonl');
  writeFileSync(filePath, toJsonLines(rows));
  return filePath;
}

describe('classify', () => {
  test.each([
    ['local', null],
    ['cloud', 'login'],
  ])('prints one %s verdict per line', (mode, otpPurpose) => {
    const {stdout} = runScript(
      'classify',
      [mode],
      toJsonLines([CODE_MESSAGE, SCAM_MESSAGE]),
    );

    expect(
      stdout
        .trim()
        .split('\n')
        .map(line => JSON.parse(line)),
    ).toEqual([
      {
        category: 'otp',
        otpCode: '482913',
        otpPurpose,
        riskScore: 0,
        reasons: [],
      },
      {
        category: 'suspicious',
        otpCode: null,
        otpPurpose: null,
        riskScore: expect.any(Number),
        reasons: expect.arrayContaining(['shortened_link']),
      },
    ]);
  });

  test.each([
    ['invalid JSON', '{"text":'],
    ['a missing text', '{"sender":null}'],
  ])('names the line with %s and prints no verdict', (_name, line) => {
    const result = runScript(
      'classify',
      ['local'],
      toJsonLines([CODE_MESSAGE]) + line,
    );

    expect(result).toMatchObject({
      status: 1,
      stdout: '',
      stderr: expect.stringContaining('line 2'),
    });
  });

  test('prints its usage for an unknown mode', () => {
    expect(runScript('classify', ['remote'])).toMatchObject({
      status: 1,
      stderr: expect.stringContaining('Usage'),
    });
  });
});

describe('evaluate', () => {
  test('prints the code and purpose rates of a file with codes', () => {
    const filePath = writeRows([
      {...CODE_MESSAGE, expectedCode: '482913', purpose: 'login'},
      {text: 'See you at noon', expectedCode: '1200', purpose: 'unknown'},
    ]);

    const {stdout} = runScript('evaluate', [filePath]);

    expect(stdout).toMatch(/Wrong, missed or false code +\| 50\.0% \(1\/2\)/);
    expect(stdout).toMatch(/OTP purpose correct +\| +\| 50\.0% \(1\/2\)/);
  });

  test('prints the warning rates of a file with scams', () => {
    const filePath = writeRows([
      {...SCAM_MESSAGE, label: 'scam'},
      {text: 'See you at noon', sender: null, label: 'legit', kind: 'personal'},
    ]);

    const {stdout} = runScript('evaluate', [filePath]);

    expect(stdout).toMatch(/All scams warned( +\| 100\.0% \(1\/1\)){3}/);
    expect(stdout).toMatch(
      /Personal warned, contacts denied( +\| 0\.0% \(0\/1\)){3}/,
    );
  });

  test('names a file that does not exist', () => {
    expect(runScript('evaluate', ['missing.jsonl'])).toMatchObject({
      status: 1,
      stderr: 'missing.jsonl: no such file\n',
    });
  });
});
