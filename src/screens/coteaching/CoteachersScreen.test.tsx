import { screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';

import type { Invitation, Member } from '@/domain/types';

import { pressButton, submitForm } from '../../../test/accountForms';
import { buildClassroom, buildMember } from '../../../test/builders';
import { renderApp } from '../../../test/renderApp';

const INVITATION: Invitation = {
  id: 'invitation-1',
  email: 'okafor@school.example',
  code: 'K7M2QX9A',
  status: 'pending',
  expiresAt: '2030-01-18T12:00:00Z',
};
const COLLEAGUE = buildMember({ teacherId: 'okafor', displayName: 'Mr Okafor', role: 'coteacher' });

interface Options {
  members?: Member[];
  invitations?: Invitation[];
  mailSent?: boolean;
}

function renderCoteachers({ members = [buildMember()], invitations = [], mailSent = true }: Options = {}) {
  return renderApp({
    path: '/settings/co-teachers?classId=:classId',
    classrooms: [buildClassroom({ members })],
    configureServer(server) {
      const sendInvitation = () => {
        invitations = [INVITATION];
        return { ...INVITATION, mailSent };
      };
      server.addRoute('GET /classrooms/:classId/invitations', () => invitations);
      server.addRoute('POST /invitations', sendInvitation);
      server.addRoute('POST /invitations/:id/resend', sendInvitation);
      server.addRoute('DELETE /invitations/:id', () => void (invitations = []));
      server.addRoute('DELETE /classrooms/:classId/members/:teacherId', ({ params }) =>
        server.saveClassroom({
          ...server.getClassroom(params.classId),
          members: members.filter(({ teacherId }) => teacherId !== params.teacherId),
        }),
      );
    },
  });
}

test('without a class id the teacher chooses a class', async () => {
  const { user } = await renderApp({ path: '/settings/co-teachers' });

  await pressButton(user, '4B, Just you');

  expect(await screen.findByLabelText('Colleague’s email')).toBeOnTheScreen();
});

test('a sent invitation is listed with its code', async () => {
  const { user } = await renderCoteachers();

  await submitForm(user, { 'Colleague’s email': INVITATION.email }, 'Send invitation');

  expect(await screen.findByText('Invitation sent')).toBeOnTheScreen();
  expect(screen.getByText(INVITATION.code)).toBeOnTheScreen();
});

test('when the mail fails, the owner is told and still sees the code', async () => {
  const { user } = await renderCoteachers({ mailSent: false });

  await submitForm(user, { 'Colleague’s email': INVITATION.email }, 'Send invitation');

  expect(await screen.findByText('The email couldn’t be sent')).toBeOnTheScreen();
  expect(screen.getByText(INVITATION.code)).toBeOnTheScreen();
});

test('resending renews an expired invitation', async () => {
  const { user } = await renderCoteachers({ invitations: [{ ...INVITATION, status: 'expired' }] });

  await pressButton(user, /^Resend/);

  expect(await screen.findByText('Works until 18 January 2030')).toBeOnTheScreen();
});

test('a cancelled invitation leaves the list', async () => {
  const { user } = await renderCoteachers({ invitations: [INVITATION] });

  await pressButton(user, /^Cancel invitation/);

  await screen.findByText('Invitation cancelled');
  expect(screen.queryByText(INVITATION.email)).toBeNull();
});

test('a pending invitation counts towards the five co-teachers', async () => {
  const coteachers = range(4).map((index) => ({ ...COLLEAGUE, teacherId: `colleague-${index}` }));
  await renderCoteachers({ members: [buildMember(), ...coteachers], invitations: [INVITATION] });

  expect(await screen.findByText('5 co-teachers is the most a class can have')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Send invitation' })).toBeNull();
});

test('the owner removes a co-teacher after a warning about the display link', async () => {
  const { user, server, classroom } = await renderCoteachers({ members: [buildMember(), COLLEAGUE] });
  await pressButton(user, 'Remove Mr Okafor');
  expect(screen.getByText(/new live display link/)).toBeOnTheScreen();

  await user.press(screen.getByLabelText('Remove'));

  await screen.findByText('Mr Okafor was removed');
  expect(server.getClassroom(classroom.id).members).toEqual([buildMember()]);
});

describe('a co-teacher', () => {
  const members = [{ ...COLLEAGUE, role: 'owner' as const }, buildMember({ role: 'coteacher' })];

  test('cannot invite or remove anyone', async () => {
    await renderCoteachers({ members });

    await screen.findByText('Mr Okafor');
    expect(screen.queryByRole('button', { name: /Send invitation|Remove/ })).toBeNull();
  });

  test('can leave, and returns to Classes', async () => {
    const { user } = await renderCoteachers({ members });
    await pressButton(user, 'Leave class');

    await user.press(screen.getByLabelText('Leave'));

    await screen.findByText('You’ve left 4B');
    expect(screen.getByRole('tab', { name: 'Classes', selected: true })).toBeOnTheScreen();
  });
});
