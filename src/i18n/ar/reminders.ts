const reminders = {};

export { reminders };
