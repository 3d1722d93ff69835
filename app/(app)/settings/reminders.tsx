export { ReminderSettingsScreen as default } from '@/features/reminders/ReminderSettingsScreen';
