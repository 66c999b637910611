export { OffersScreen as default } from "@/components/career/offers-screen";
