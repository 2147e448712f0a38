import {
  MAX_TEMPLATES,
  MESSAGE_EVENTS,
  templateSchema
} from '@jarang/shared/messages.js';

import { listRoutes } from './ownedRows.js';
import { templates } from './tables.js';

const { id, title, body, updatedAt } = templates;

export const templateRoutes = services =>
  listRoutes(services, {
    singular: 'template',
    plural: 'templates',
    table: templates,
    columns: { id, title, body, updatedAt },
    schema: templateSchema,
    limit: MAX_TEMPLATES,
    event: MESSAGE_EVENTS.templatesChanged
  });
