export { EditorRoute as default } from "@/screens/routes";
