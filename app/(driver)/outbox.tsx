export { OutboxScreen as default } from "@/components/sync/outbox-screen";
