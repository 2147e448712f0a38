import {
  TEMPLATES,
  addConversations,
  goOfflineWithUnsent,
  withDilnoza,
  withGroup
} from './messageScenes';
import { afterPressing, afterTicking, onScreen, onTab, settle } from './scenes';
import { Navigation } from '../src/Navigation';

export default { title: 'Screens/Messages', component: Navigation };

/** Sets a scene with conversations. What `arrange` gives is the route's parameters. */
const filled = arrange => async world => {
  const messages = await addConversations(world);
  return arrange?.({ ...world, messages });
};

const inThread = arrange =>
  onTab(
    'Messages',
    filled(async world => {
      await arrange?.(world);
      return withDilnoza;
    })
  );

const typed = text => world =>
  world.session.drafts.getState().write(withDilnoza, text);

/** A device that must start afresh, and whose first page gets this `answer`. */
const startingAfresh = answer =>
  onTab('Messages', async ({ server, session }) => {
    await settle();
    server.answers['GET /messages/threads'] = answer;
    session.mailbox.setState({ cursor: null });
    session.mailbox.getState().catchUp();
  });

const GREETING = /^Dilnoza Karimova, Assalomu/;

export const Empty = onTab('Messages');
export const Loading = startingAfresh(() => new Promise(() => {}));
export const NotLoaded = startingAfresh(null);
export const Threads = onTab('Messages', filled());
export const Draft = onTab('Messages', filled(typed('Qaysi hisobga')));
export const Offline = onTab('Messages', filled(goOfflineWithUnsent));

export const Thread = inThread();
export const Group = onTab(
  'Messages',
  filled(() => withGroup)
);
export const Participants = afterPressing(Group, /Петрова, 3 /);
export const NewThread = onTab('Messages', () => withDilnoza);
export const Unsent = inThread(goOfflineWithUnsent);
export const UnsentMenu = afterPressing(Unsent, 'messages.actions');
export const TooLong = inThread(typed('Juda uzun matn. '.repeat(252)));
export const Menu = afterPressing(inThread(), GREETING);
export const Move = afterPressing(inThread(), GREETING, 'messages.move');
export const TemplatePicker = afterPressing(
  inThread(),
  'messages.templates.insert'
);

export const NewMessage = onScreen('NewMessage');
export const PeoplePicked = afterTicking(NewMessage, /^Abdurahmon/, /^Ольга/);
export const Forward = onScreen(
  'NewMessage',
  filled(({ messages }) => ({ forwarded: messages.at(-1) }))
);

export const NoTemplates = onScreen('Templates');
export const Templates = onScreen('Templates', filled());
export const TemplateEditor = onScreen(
  'TemplateEditor',
  filled(() => ({ template: TEMPLATES[0] }))
);
export const DeletingTemplate = afterPressing(TemplateEditor, 'common.delete');
export const TemplateErrors = afterPressing(
  onScreen('TemplateEditor'),
  'common.save'
);
export const Categories = onScreen('Categories', filled());
export const DeletingCategory = afterPressing(Categories, [
  'messages.categories.delete',
  { name: 'Buyruqlar' }
]);
export const NewCategory = afterPressing(
  onScreen('Categories'),
  'messages.categories.new'
);
export const Manage = afterPressing(Threads, 'messages.manage');
