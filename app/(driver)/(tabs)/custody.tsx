export { CustodyScreen as default } from "@/components/custody/custody-screen";
