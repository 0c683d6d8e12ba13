export { SuggestRoute as default } from "@/screens/routes";
