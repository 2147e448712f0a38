import {
  MAX_CATEGORY_NAME_LENGTH,
  MAX_TEMPLATE_BODY_LENGTH,
  MAX_TEMPLATE_TITLE_LENGTH,
  categorySchema,
  templateSchema
} from '@jarang/shared/messages.js';
import { object } from 'yup';

// Messages are locale keys, so that an error follows a change of language.
export const templateFormSchema = object({
  title: templateSchema.fields.title
    .required('messages.templates.titleRequired')
    .max(MAX_TEMPLATE_TITLE_LENGTH, 'messages.templates.titleTooLong'),
  body: templateSchema.fields.body
    .max(MAX_TEMPLATE_BODY_LENGTH, 'messages.templates.bodyTooLong')
    .test({
      name: 'required',
      exclusive: true,
      message: 'messages.templates.bodyRequired',
      test: (text = '') => text.trim() !== ''
    })
});

/** `takenNames` are as the user reads them, with Inbox and Sent translated. */
export const categoryFormSchema = takenNames =>
  object({
    name: categorySchema.fields.name
      .required('messages.categories.nameRequired')
      .max(MAX_CATEGORY_NAME_LENGTH, 'messages.categories.nameTooLong')
      .test('free', 'refusals.category_exists', name =>
        takenNames.every(taken => taken.toLowerCase() !== name?.toLowerCase())
      )
  });
