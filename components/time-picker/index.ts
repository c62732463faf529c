export { NativeTimePicker, type TimePickerProps } from "./NativeTimePicker";
