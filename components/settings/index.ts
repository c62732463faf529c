export { DailyGoalPicker } from "./DailyGoalPicker";
export { LanguagePicker } from "./LanguagePicker";
export { NicknameForm } from "./NicknameForm";
export { ReminderSettings } from "./ReminderSettings";
export { SettingsList } from "./SettingsList";
export { useDisplayNameField } from "./useDisplayNameField";
