let errorSpy: jest.SpyInstance | undefined;

afterEach(() => errorSpy?.mockRestore());

/** Silences `console.error` for the rest of a test that causes a failure on purpose. */
export function silenceErrorLog() {
  errorSpy = jest.spyOn(console, 'error').mockImplementation(() => undefined);
}
