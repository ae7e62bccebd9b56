const mockEvaluateModule = jest.fn(() => ({ RosterScreen: () => null }));
jest.mock('../src/screens/schedule/roster/RosterScreen', () => mockEvaluateModule());

test("a screen's module is not evaluated until its component is needed", async () => {
  const { SCREENS } = await import('../src/navigation/screens');
  expect(mockEvaluateModule).not.toHaveBeenCalled();

  SCREENS.Roster.getComponent();

  expect(mockEvaluateModule).toHaveBeenCalledTimes(1);
});
