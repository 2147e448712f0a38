import {
  TEMPLATES,
  addConversations,
  goOfflineWithUnsent,
  pressing,
  settle,
  withDilnoza,
  withGroup
} from './messageScenes';
import { onScreen, onTab } from './scenes';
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
export const NewThread = onTab('Messages', () => withDilnoza);
export const Unsent = inThread(goOfflineWithUnsent);
export const TooLong = inThread(typed('Juda uzun matn. '.repeat(252)));
export const Menu = { ...inThread(), play: pressing(GREETING) };
export const Move = {
  ...inThread(),
  play: pressing(GREETING, 'messages.move')
};
export const TemplatePicker = {
  ...inThread(),
  play: pressing('messages.templates.insert')
};

export const NewMessage = onScreen('NewMessage');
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
export const TemplateErrors = {
  ...onScreen('TemplateEditor'),
  play: pressing('common.save')
};
export const Categories = onScreen('Categories', filled());
export const NewCategory = {
  ...onScreen('Categories'),
  play: pressing('messages.categories.new')
};
