import {createEnvironment} from './createEnvironment';

test('defaults to the local server when apiUrl is unset', () => {
  expect(createEnvironment({apiUrl: undefined}).apiUrl).toBe('http://localhost:4000');
});

test('removes a trailing slash from apiUrl', () => {
  expect(createEnvironment({apiUrl: 'https://crm.example.com/'}).apiUrl).toBe(
    'https://crm.example.com',
  );
});
