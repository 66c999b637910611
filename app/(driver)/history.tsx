export { HistoryScreen as default } from "@/components/shift/history-screen";
