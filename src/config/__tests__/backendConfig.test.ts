import {parseBackendConfig} from '../backendConfig';

const CONFIG = {
  apiKey: 'key',
  projectId: 'textward',
  functionsUrl: 'https://functions.example.com',
};

test('accepts a complete configuration', () => {
  expect(parseBackendConfig(CONFIG)).toEqual(CONFIG);
});

test('accepts a build without a backend', () => {
  expect(parseBackendConfig(null)).toBeNull();
});

test.each([
  ['functionsUrl', 'http://functions.example.com'],
  ['apiKey', ''],
  ['projectId', undefined],
])('rejects %s = %p and names the field', (field, value) => {
  expect(() => parseBackendConfig({...CONFIG, [field]: value})).toThrow(field);
});
