import { Module } from "@nestjs/common";
import { ErasureService } from "./erasure.service";

@Module({ providers: [ErasureService] })
export class ErasureModule {}
