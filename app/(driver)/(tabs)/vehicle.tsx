export { VehicleScreen as default } from "@/components/vehicle/vehicle-screen";
