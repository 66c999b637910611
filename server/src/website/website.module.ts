import { Module } from "@nestjs/common";
import { DeletionController } from "./deletion.controller";
import { StaticController } from "./static.controller";
import { VerifyController } from "./verify.controller";

@Module({ controllers: [DeletionController, StaticController, VerifyController] })
export class WebsiteModule {}
