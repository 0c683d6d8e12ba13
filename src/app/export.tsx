export { ExportRoute as default } from "@/screens/routes";
