export { CertificatesScreen as default } from "@/components/career/certificates-screen";
