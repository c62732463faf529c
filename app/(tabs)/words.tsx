export { WordBank as default } from "@/components/word-bank";
