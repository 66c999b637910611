import { Body, Get, Patch, Post, Query } from "@nestjs/common";
import { Answers } from "../../http/openapi";
import { AdminController, CurrentAdmin, type Admin } from "../access/admin.guard";
import { IdParam } from "../owned";
import * as wire from "../wire/drivers";
import { EmployeesService } from "./employees.service";
import { InvitationSms } from "./invitation-sms";

@AdminController("Drivers")
export class EmployeesController {
  constructor(
    private readonly employees: EmployeesService,
    private readonly sms: InvitationSms,
  ) {}

  @Get("drivers")
  @Answers(wire.employeeSchema.array(), "List drivers")
  list(
    @CurrentAdmin() admin: Admin,
    @Query({ schema: wire.employeeQuerySchema }) query: wire.EmployeeQuery,
  ): Promise<wire.Employee[]> {
    return this.employees.list(admin, query);
  }

  @Post("drivers")
  @Answers(wire.invitedEmployeeSchema, "Invite a driver")
  async invite(
    @CurrentAdmin() admin: Admin,
    @Body({ schema: wire.newEmployeeSchema }) body: wire.NewEmployee,
  ): Promise<wire.ChangedEmployee> {
    return this.deliver(admin, await this.employees.invite(admin, body), body);
  }

  @Patch("drivers/:id")
  @Answers(wire.changedEmployeeSchema, "Change a driver's name, phone, expiry dates or vehicle")
  async change(
    @CurrentAdmin() admin: Admin,
    @IdParam() id: string,
    @Body({ schema: wire.employeeChangeSchema }) body: wire.EmployeeChange,
  ): Promise<wire.ChangedEmployee> {
    return this.deliver(admin, await this.employees.change(admin, id, body), body);
  }

  @Post("drivers/:id/invitation")
  @Answers(wire.invitedEmployeeSchema, "Replace a driver's invitation")
  async reinvite(
    @CurrentAdmin() admin: Admin,
    @IdParam() id: string,
    @Body({ schema: wire.deliverySchema.prefault({}) }) body: wire.Delivery,
  ): Promise<wire.ChangedEmployee> {
    return this.deliver(admin, await this.employees.reinvite(admin, id), body);
  }

  @Post("drivers/:id/invitation/sms")
  @Answers(wire.smsOutcomeSchema, "Text a driver the code that they already have")
  text(
    @CurrentAdmin() admin: Admin,
    @IdParam() id: string,
    @Body({ schema: wire.invitationCodeSchema }) { code }: wire.InvitationCode,
  ): Promise<wire.SmsOutcome> {
    return this.sms.send(admin, id, code);
  }

  @Post("drivers/:id/sign-out")
  @Answers(wire.employeeSchema, "Sign a driver out on every phone")
  signOut(@CurrentAdmin() admin: Admin, @IdParam() id: string): Promise<wire.Employee> {
    return this.employees.signOut(admin, id);
  }

  @Post("drivers/:id/end")
  @Answers(wire.employeeSchema, "End an employment")
  end(@CurrentAdmin() admin: Admin, @IdParam() id: string): Promise<wire.Employee> {
    return this.employees.end(admin, id);
  }

  private async deliver(
    admin: Admin,
    employee: wire.ChangedEmployee,
    { sendSms }: wire.Delivery,
  ): Promise<wire.ChangedEmployee> {
    if (!sendSms || !employee.code) return employee;
    return { ...employee, ...(await this.sms.send(admin, employee.id, employee.code)) };
  }
}
