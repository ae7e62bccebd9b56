const mockRegisterRootComponent = jest.fn();
jest.mock('expo', () => ({ registerRootComponent: mockRegisterRootComponent }));
jest.mock('../src/App', () => ({ App: () => null }));

function loadEntry(apiUrl) {
  jest.doMock('../src/services/api-url', () => ({ API_URL: apiUrl }));
  jest.isolateModules(() => jest.requireActual('../index'));
}

test('the release entry refuses a plain API address', () => {
  expect(() => loadEntry('http://hr.example.test')).toThrow('API_URL must start with https://');
});

test('the release entry starts with an HTTPS API address', () => {
  loadEntry('https://hr.example.test');
  expect(mockRegisterRootComponent).toHaveBeenCalledTimes(1);
});
