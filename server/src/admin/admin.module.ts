import { Global, Module } from "@nestjs/common";
import { AdminKeysService } from "./access/admin-keys.service";
import { CompaniesController } from "./access/companies.controller";
import { CompaniesService } from "./access/companies.service";
import { KeysController } from "./access/keys.controller";
import { AuditController } from "./audit/audit.controller";
import { Changes } from "./audit/changes";
import { CompanyCareerController } from "./career/career.controller";
import { CertificatesService } from "./career/certificates.service";
import { MonthlyService } from "./career/monthly.service";
import { OffersService } from "./career/offers.service";
import { EmployeesController } from "./drivers/employees.controller";
import { EmployeesService } from "./drivers/employees.service";
import { InvitationSms } from "./drivers/invitation-sms";
import { ExportsController } from "./exports/exports.controller";
import { MaintenanceService } from "./fleet/maintenance.service";
import { VehiclesController } from "./fleet/vehicles.controller";
import { VehiclesService } from "./fleet/vehicles.service";
import { ZonesController } from "./fleet/zones.controller";
import { ImportsController } from "./imports/imports.controller";
import { ImportsService } from "./imports/imports.service";
import { DecisionsController } from "./records/decisions.controller";
import { DecisionsService } from "./records/decisions.service";
import { OdometerService } from "./records/odometer.service";
import { CompanyShiftsController } from "./records/shifts.controller";

@Global()
@Module({
  controllers: [
    CompaniesController,
    KeysController,
    AuditController,
    EmployeesController,
    VehiclesController,
    ZonesController,
    CompanyShiftsController,
    DecisionsController,
    CompanyCareerController,
    ImportsController,
    ExportsController,
  ],
  providers: [
    AdminKeysService,
    CertificatesService,
    Changes,
    CompaniesService,
    DecisionsService,
    EmployeesService,
    ImportsService,
    InvitationSms,
    MaintenanceService,
    MonthlyService,
    OdometerService,
    OffersService,
    VehiclesService,
  ],
  exports: [AdminKeysService],
})
export class AdminModule {}
