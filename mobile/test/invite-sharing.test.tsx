import { fireEvent, render, screen } from '@testing-library/react-native';
import { Share } from 'react-native';
import { MembershipContext } from '../src/hooks/useMembership';
import { InviteCode } from '../src/screens/company/InviteCode';

test("a phone shares an invite's address and code through the share sheet", async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  const company = { name: 'Hotel Aurora', timezone: 'Europe/Lisbon' };
  const invite = {
    email: 'nuno@example.test',
    code: '7KQ2-M9XD',
    expiresAt: '2026-10-20T08:00:00Z',
  };
  render(
    <MembershipContext value={{ company }}>
      <InviteCode invite={invite} />
    </MembershipContext>,
  );

  fireEvent.press(await screen.findByText('Share invitation'));
  expect(share).toHaveBeenCalledWith({
    message: expect.stringMatching(/nuno@example\.test.*7KQ2-M9XD/),
  });
});
