export { NotFoundScreen as default } from "@/components/features/root/FailureScreen";
