export { NewBoardRoute as default } from "@/screens/routes";
