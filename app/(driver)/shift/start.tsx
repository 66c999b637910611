export { StartScreen as default } from "@/components/shift/start-screen";
