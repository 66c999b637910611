export { RatingsScreen as default } from "@/components/career/ratings-screen";
