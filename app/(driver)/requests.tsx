export { RequestsScreen as default } from "@/components/requests/requests-screen";
