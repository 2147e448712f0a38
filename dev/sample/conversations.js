export const seedConversations = async () => {};
