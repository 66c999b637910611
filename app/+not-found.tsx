export { MissingScreen as default } from "@/components/navigation/dead-ends";
