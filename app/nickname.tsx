export { NicknameForm as default } from "@/components/settings";
