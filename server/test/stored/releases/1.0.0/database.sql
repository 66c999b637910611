create schema drizzle;
create table drizzle.__drizzle_migrations (id serial primary key, hash text not null, created_at bigint);
CREATE TABLE "one_time_codes" (
	"phone_hash" text NOT NULL,
	"purpose" text NOT NULL,
	"subject" text NOT NULL,
	"code_hash" text NOT NULL,
	"attempts" integer NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "one_time_codes_phone_hash_purpose_subject_pk" PRIMARY KEY("phone_hash","purpose","subject")
);
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"driver_id" uuid NOT NULL,
	"company_id" uuid NOT NULL,
	"person_id" uuid NOT NULL,
	"secret_hash" text NOT NULL,
	"generation" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "sessions_secretHash_unique" UNIQUE("secret_hash")
);
CREATE TABLE "throttles" (
	"key_hash" text PRIMARY KEY NOT NULL,
	"count" integer NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
CREATE TABLE "admin_keys" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"name" text NOT NULL,
	"secret_hash" text NOT NULL,
	"revoked_at" timestamp (3) with time zone,
	CONSTRAINT "admin_keys_secretHash_unique" UNIQUE("secret_hash")
);
CREATE TABLE "audit_log" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"key_id" uuid,
	"action" text NOT NULL,
	"subject_id" uuid,
	"details" jsonb NOT NULL
);
CREATE TABLE "replaced_phones" (
	"driver_id" uuid NOT NULL,
	"phone" text NOT NULL,
	CONSTRAINT "replaced_phones_driver_id_phone_pk" PRIMARY KEY("driver_id","phone")
);
CREATE TABLE "reported_readings" (
	"shift_id" uuid PRIMARY KEY NOT NULL,
	"reported_start_km" integer,
	"reported_end_km" integer
);
CREATE TABLE "certificates" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"person_id" uuid NOT NULL,
	"driver_id" uuid NOT NULL,
	"full_name" text NOT NULL,
	"company_name" text NOT NULL,
	"role" text NOT NULL,
	"from_date" date NOT NULL,
	"to_date" date NOT NULL,
	"verification_code" text NOT NULL,
	"pdf_key" uuid DEFAULT gen_random_uuid() NOT NULL,
	CONSTRAINT "certificates_verificationCode_unique" UNIQUE("verification_code"),
	CONSTRAINT "certificates_pdfKey_unique" UNIQUE("pdf_key")
);
CREATE TABLE "job_offers" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"vacancy_id" uuid NOT NULL,
	"person_id" uuid NOT NULL,
	"status" text DEFAULT 'new' NOT NULL,
	CONSTRAINT "job_offers_one_per_person" UNIQUE("person_id","vacancy_id")
);
CREATE TABLE "payslips" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"driver_id" uuid NOT NULL,
	"month" text NOT NULL,
	"net_fils" integer NOT NULL,
	"pdf_key" uuid DEFAULT gen_random_uuid() NOT NULL,
	"company_pdf_sha256" text,
	CONSTRAINT "payslips_pdfKey_unique" UNIQUE("pdf_key"),
	CONSTRAINT "payslips_one_per_month" UNIQUE("driver_id","month")
);
CREATE TABLE "ratings" (
	"driver_id" uuid NOT NULL,
	"month" text NOT NULL,
	"score" integer NOT NULL,
	"comment" text DEFAULT '' NOT NULL,
	CONSTRAINT "ratings_driver_id_month_pk" PRIMARY KEY("driver_id","month")
);
CREATE TABLE "vacancies" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid NOT NULL,
	"role" text NOT NULL,
	"salary_fils" integer NOT NULL,
	"message" text DEFAULT '' NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
CREATE TABLE "assignments" (
	"driver_id" uuid PRIMARY KEY NOT NULL,
	"vehicle_id" uuid NOT NULL
);
CREATE TABLE "maintenance_records" (
	"vehicle_id" uuid NOT NULL,
	"task" text NOT NULL,
	"last_done_km" integer NOT NULL,
	"last_done_at" date NOT NULL,
	CONSTRAINT "maintenance_records_vehicle_id_task_pk" PRIMARY KEY("vehicle_id","task")
);
CREATE TABLE "maintenance_rules" (
	"company_id" uuid NOT NULL,
	"vehicle_type" text NOT NULL,
	"task" text NOT NULL,
	"every_km" integer,
	"every_days" integer,
	CONSTRAINT "maintenance_rules_company_id_vehicle_type_task_pk" PRIMARY KEY("company_id","vehicle_type","task")
);
CREATE TABLE "vehicles" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid NOT NULL,
	"plate" text NOT NULL,
	"type" text NOT NULL,
	"current_odometer_km" integer NOT NULL,
	CONSTRAINT "vehicles_one_plate_per_company" UNIQUE("company_id","plate")
);
CREATE TABLE "zones" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"name" text NOT NULL,
	"name_ar" text,
	"polygon" jsonb NOT NULL
);
CREATE TABLE "operations" (
	"driver_id" uuid NOT NULL,
	"subject" text NOT NULL,
	"key" text NOT NULL,
	"is_first" boolean DEFAULT false NOT NULL,
	CONSTRAINT "operations_driver_id_subject_key_pk" PRIMARY KEY("driver_id","subject","key")
);
CREATE TABLE "companies" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"zones_revision" uuid DEFAULT gen_random_uuid() NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
CREATE TABLE "drivers" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid NOT NULL,
	"person_id" uuid,
	"full_name" text NOT NULL,
	"phone" text,
	"invitation_language" text DEFAULT 'en' NOT NULL,
	"residency_expiry" date,
	"licence_expiry" date,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"activated_at" timestamp (3) with time zone,
	"ended_at" timestamp (3) with time zone
);
CREATE TABLE "invitations" (
	"driver_id" uuid PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"used_at" timestamp (3) with time zone,
	CONSTRAINT "invitations_codeHash_unique" UNIQUE("code_hash")
);
CREATE TABLE "people" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"phone" text NOT NULL,
	"language" text DEFAULT 'en' NOT NULL,
	"theme" text DEFAULT 'system' NOT NULL,
	"offers_consent" boolean DEFAULT false NOT NULL,
	"deletion_requested_at" timestamp (3) with time zone,
	CONSTRAINT "people_phone_unique" UNIQUE("phone")
);
CREATE TABLE "custody_items" (
	"id" uuid PRIMARY KEY NOT NULL,
	"company_id" uuid NOT NULL,
	"driver_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"company_note" text DEFAULT '' NOT NULL,
	"kind" text NOT NULL,
	"direction" text,
	"amount_fils" integer,
	"category" text,
	"receipt_photo_id" uuid,
	"item_name" text,
	"quantity" integer,
	"note" text DEFAULT '' NOT NULL,
	"status" text DEFAULT 'pending' NOT NULL
);
CREATE TABLE "fault_reports" (
	"id" uuid PRIMARY KEY NOT NULL,
	"company_id" uuid NOT NULL,
	"driver_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"company_note" text DEFAULT '' NOT NULL,
	"vehicle_id" uuid NOT NULL,
	"description" text NOT NULL,
	"severity" text NOT NULL,
	"photo_ids" uuid[] NOT NULL,
	"status" text DEFAULT 'open' NOT NULL
);
CREATE TABLE "hr_requests" (
	"id" uuid PRIMARY KEY NOT NULL,
	"company_id" uuid NOT NULL,
	"driver_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"company_note" text DEFAULT '' NOT NULL,
	"type" text NOT NULL,
	"amount_fils" integer,
	"from_date" date,
	"to_date" date,
	"from_time" text,
	"to_time" text,
	"reason" text NOT NULL,
	"status" text DEFAULT 'pending' NOT NULL
);
CREATE TABLE "inspections" (
	"id" uuid PRIMARY KEY NOT NULL,
	"company_id" uuid NOT NULL,
	"driver_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"vehicle_id" uuid NOT NULL,
	"shift_id" uuid,
	"items" jsonb NOT NULL
);
CREATE TABLE "photos" (
	"id" uuid PRIMARY KEY NOT NULL,
	"company_id" uuid NOT NULL,
	"driver_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"kind" text NOT NULL,
	"content_type" text NOT NULL
);
CREATE TABLE "shifts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"company_id" uuid NOT NULL,
	"driver_id" uuid NOT NULL,
	"vehicle_id" uuid NOT NULL,
	"status" text NOT NULL,
	"flags" text[] NOT NULL,
	"start_at" timestamp (3) with time zone NOT NULL,
	"start_odometer_km" integer NOT NULL,
	"start_floor_km" integer NOT NULL,
	"original_start_odometer_km" integer,
	"start_cash_fils" integer NOT NULL,
	"start_photo_id" uuid NOT NULL,
	"start_lat" double precision,
	"start_lng" double precision,
	"start_accuracy_m" double precision,
	"start_mocked" boolean NOT NULL,
	"start_zone_outcome" text NOT NULL,
	"start_zone" jsonb,
	"end_at" timestamp (3) with time zone,
	"end_odometer_km" integer,
	"end_cash_fils" integer,
	"order_count" integer,
	"slip_photo_id" uuid,
	"end_lat" double precision,
	"end_lng" double precision,
	"end_accuracy_m" double precision,
	"end_mocked" boolean,
	"end_zone_outcome" text,
	"end_zone" jsonb,
	"odometer_reviewed_at" timestamp (3) with time zone,
	CONSTRAINT "shifts_ended_is_closed" CHECK ("shifts"."end_at" is null or "shifts"."status" = 'closed')
);
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_driver_id_drivers_id_fk" FOREIGN KEY ("driver_id") REFERENCES "public"."drivers"("id") ON DELETE no action ON UPDATE no action;
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_person_id_people_id_fk" FOREIGN KEY ("person_id") REFERENCES "public"."people"("id") ON DELETE cascade ON UPDATE no action;
ALTER TABLE "admin_keys" ADD CONSTRAINT "admin_keys_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;
ALTER TABLE "audit_log" ADD CONSTRAINT "audit_log_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;
ALTER TABLE "audit_log" ADD CONSTRAINT "audit_log_key_id_admin_keys_id_fk" FOREIGN KEY ("key_id") REFERENCES "public"."admin_keys"("id") ON DELETE no action ON UPDATE no action;
ALTER TABLE "replaced_phones" ADD CONSTRAINT "replaced_phones_driver_id_invitations_driver_id_fk" FOREIGN KEY ("driver_id") REFERENCES "public"."invitations"("driver_id") ON DELETE cascade ON UPDATE no action;
ALTER TABLE "reported_readings" ADD CONSTRAINT "reported_readings_shift_id_shifts_id_fk" FOREIGN KEY ("shift_id") REFERENCES "public"."shifts"("id") ON DELETE no action ON UPDATE no action;
ALTER TABLE "certificates" ADD CONSTRAINT "certificates_person_id_people_id_fk" FOREIGN KEY ("person_id") REFERENCES "public"."people"("id") ON DELETE cascade ON UPDATE no action;
ALTER TABLE "certificates" ADD CONSTRAINT "certificates_driver_id_drivers_id_fk" FOREIGN KEY ("driver_id") REFERENCES "public"."drivers"("id") ON DELETE no action ON UPDATE no action;
ALTER TABLE "job_offers" ADD CONSTRAINT "job_offers_vacancy_id_vacancies_id_fk" FOREIGN KEY ("vacancy_id") REFERENCES "public"."vacancies"("id") ON DELETE no action ON UPDATE no action;
ALTER TABLE "job_offers" ADD CONSTRAINT "job_offers_person_id_people_id_fk" FOREIGN KEY ("person_id") REFERENCES "public"."people"("id") ON DELETE cascade ON UPDATE no action;
ALTER TABLE "payslips" ADD CONSTRAINT "payslips_driver_id_drivers_id_fk" FOREIGN KEY ("driver_id") REFERENCES "public"."drivers"("id") ON DELETE no action ON UPDATE no action;
ALTER TABLE "ratings" ADD CONSTRAINT "ratings_driver_id_drivers_id_fk" FOREIGN KEY ("driver_id") REFERENCES "public"."drivers"("id") ON DELETE no action ON UPDATE no action;
ALTER TABLE "vacancies" ADD CONSTRAINT "vacancies_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;
ALTER TABLE "assignments" ADD CONSTRAINT "assignments_driver_id_drivers_id_fk" FOREIGN KEY ("driver_id") REFERENCES "public"."drivers"("id") ON DELETE no action ON UPDATE no action;
ALTER TABLE "assignments" ADD CONSTRAINT "assignments_vehicle_id_vehicles_id_fk" FOREIGN KEY ("vehicle_id") REFERENCES "public"."vehicles"("id") ON DELETE no action ON UPDATE no action;
ALTER TABLE "maintenance_records" ADD CONSTRAINT "maintenance_records_vehicle_id_vehicles_id_fk" FOREIGN KEY ("vehicle_id") REFERENCES "public"."vehicles"("id") ON DELETE no action ON UPDATE no action;
ALTER TABLE "maintenance_rules" ADD CONSTRAINT "maintenance_rules_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;
ALTER TABLE "vehicles" ADD CONSTRAINT "vehicles_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;
ALTER TABLE "zones" ADD CONSTRAINT "zones_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;
ALTER TABLE "drivers" ADD CONSTRAINT "drivers_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;
ALTER TABLE "drivers" ADD CONSTRAINT "drivers_person_id_people_id_fk" FOREIGN KEY ("person_id") REFERENCES "public"."people"("id") ON DELETE set null ON UPDATE no action;
ALTER TABLE "invitations" ADD CONSTRAINT "invitations_driver_id_drivers_id_fk" FOREIGN KEY ("driver_id") REFERENCES "public"."drivers"("id") ON DELETE no action ON UPDATE no action;
ALTER TABLE "custody_items" ADD CONSTRAINT "custody_items_driver_id_drivers_id_fk" FOREIGN KEY ("driver_id") REFERENCES "public"."drivers"("id") ON DELETE no action ON UPDATE no action;
ALTER TABLE "fault_reports" ADD CONSTRAINT "fault_reports_driver_id_drivers_id_fk" FOREIGN KEY ("driver_id") REFERENCES "public"."drivers"("id") ON DELETE no action ON UPDATE no action;
ALTER TABLE "fault_reports" ADD CONSTRAINT "fault_reports_vehicle_id_vehicles_id_fk" FOREIGN KEY ("vehicle_id") REFERENCES "public"."vehicles"("id") ON DELETE no action ON UPDATE no action;
ALTER TABLE "hr_requests" ADD CONSTRAINT "hr_requests_driver_id_drivers_id_fk" FOREIGN KEY ("driver_id") REFERENCES "public"."drivers"("id") ON DELETE no action ON UPDATE no action;
ALTER TABLE "inspections" ADD CONSTRAINT "inspections_driver_id_drivers_id_fk" FOREIGN KEY ("driver_id") REFERENCES "public"."drivers"("id") ON DELETE no action ON UPDATE no action;
ALTER TABLE "inspections" ADD CONSTRAINT "inspections_vehicle_id_vehicles_id_fk" FOREIGN KEY ("vehicle_id") REFERENCES "public"."vehicles"("id") ON DELETE no action ON UPDATE no action;
ALTER TABLE "photos" ADD CONSTRAINT "photos_driver_id_drivers_id_fk" FOREIGN KEY ("driver_id") REFERENCES "public"."drivers"("id") ON DELETE no action ON UPDATE no action;
ALTER TABLE "shifts" ADD CONSTRAINT "shifts_driver_id_drivers_id_fk" FOREIGN KEY ("driver_id") REFERENCES "public"."drivers"("id") ON DELETE no action ON UPDATE no action;
ALTER TABLE "shifts" ADD CONSTRAINT "shifts_vehicle_id_vehicles_id_fk" FOREIGN KEY ("vehicle_id") REFERENCES "public"."vehicles"("id") ON DELETE no action ON UPDATE no action;
CREATE INDEX "sessions_by_driver" ON "sessions" USING btree ("driver_id");
CREATE INDEX "sessions_by_person" ON "sessions" USING btree ("person_id");
CREATE INDEX "admin_keys_by_company" ON "admin_keys" USING btree ("company_id");
CREATE INDEX "audit_log_by_company" ON "audit_log" USING btree ("company_id","created_at","id");
CREATE INDEX "audit_log_by_subject" ON "audit_log" USING btree ("subject_id");
CREATE INDEX "certificates_by_person" ON "certificates" USING btree ("person_id");
CREATE INDEX "certificates_by_driver" ON "certificates" USING btree ("driver_id");
CREATE INDEX "job_offers_by_vacancy" ON "job_offers" USING btree ("vacancy_id");
CREATE INDEX "assignments_by_vehicle" ON "assignments" USING btree ("vehicle_id");
CREATE INDEX "zones_by_company" ON "zones" USING btree ("company_id","position");
CREATE UNIQUE INDEX "operations_one_first_per_record" ON "operations" USING btree ("driver_id","subject") WHERE "operations"."is_first";
CREATE UNIQUE INDEX "drivers_one_employment_per_company" ON "drivers" USING btree ("company_id","phone") WHERE "drivers"."ended_at" is null;
CREATE INDEX "drivers_by_company" ON "drivers" USING btree ("company_id","created_at","id");
CREATE INDEX "drivers_by_person" ON "drivers" USING btree ("person_id");
CREATE INDEX "people_awaiting_erasure" ON "people" USING btree ("deletion_requested_at") WHERE "people"."deletion_requested_at" is not null;
CREATE INDEX "custody_items_by_driver" ON "custody_items" USING btree ("driver_id","created_at","id");
CREATE INDEX "custody_items_by_company" ON "custody_items" USING btree ("company_id","created_at","id");
CREATE INDEX "custody_items_pending" ON "custody_items" USING btree ("company_id","created_at","id") WHERE "custody_items"."status" = 'pending';
CREATE INDEX "fault_reports_by_driver" ON "fault_reports" USING btree ("driver_id","created_at","id");
CREATE INDEX "fault_reports_by_company" ON "fault_reports" USING btree ("company_id","created_at","id");
CREATE INDEX "fault_reports_unclosed" ON "fault_reports" USING btree ("company_id","created_at","id") WHERE "fault_reports"."status" <> 'closed';
CREATE INDEX "hr_requests_by_driver" ON "hr_requests" USING btree ("driver_id","created_at","id");
CREATE INDEX "hr_requests_by_company" ON "hr_requests" USING btree ("company_id","created_at","id");
CREATE INDEX "hr_requests_pending" ON "hr_requests" USING btree ("company_id","created_at","id") WHERE "hr_requests"."status" = 'pending';
CREATE INDEX "inspections_by_driver" ON "inspections" USING btree ("driver_id","created_at","id");
CREATE INDEX "inspections_by_company" ON "inspections" USING btree ("company_id","created_at","id");
CREATE INDEX "photos_by_driver" ON "photos" USING btree ("driver_id");
CREATE UNIQUE INDEX "shifts_one_active_per_driver" ON "shifts" USING btree ("driver_id") WHERE "shifts"."status" = 'active';
CREATE INDEX "shifts_by_driver" ON "shifts" USING btree ("driver_id","start_at","id");
CREATE INDEX "shifts_by_company" ON "shifts" USING btree ("company_id","start_at","id");
CREATE INDEX "shifts_flagged" ON "shifts" USING btree ("company_id","start_at","id") WHERE "shifts"."flags" <> '{}';
insert into drizzle.__drizzle_migrations (hash, created_at) values ('13a4a4281fac64027c3d09c9d5531ddd14acc4a2b906e8ac3cb013a79a7e6d16', 1799280245468);
set session_replication_role = replica;
insert into admin_keys select * from json_populate_recordset(null::admin_keys, '[{"id":"3f4ae066-f921-4a69-8776-8471ddde6feb","company_id":"5854dfd2-6312-4a49-b14b-329251a8763d","created_at":"2027-01-07T00:36:40.25+00:00","name":"First administrator","secret_hash":"9vfScD/PPgL+rN6GlHb5N9hV1zLynVczzZvBPGZsNsA=","revoked_at":null},
{"id":"7b7fe7a6-07a5-4172-8e01-1e7eb13e8870","company_id":"df8aff99-1e44-4526-b30a-3339dc204e2c","created_at":"2027-01-07T00:36:40.369+00:00","name":"First administrator","secret_hash":"itICbBosKd2nwxalMPv2YkNXp4erf1PVYLNTOqxIlQ8=","revoked_at":null}]');
insert into assignments select * from json_populate_recordset(null::assignments, '[{"driver_id":"d7b33186-aa9e-4c0a-8af5-24b1dc6eed77","vehicle_id":"40609cdd-a304-40de-b0a8-01dd34ab6d8b"}]');
insert into audit_log select * from json_populate_recordset(null::audit_log, '[{"id":"0883320b-f18d-468d-ad33-6b224ba0f4fb","company_id":"5854dfd2-6312-4a49-b14b-329251a8763d","created_at":"2027-01-07T00:36:40.25+00:00","key_id":null,"action":"key.issue","subject_id":"3f4ae066-f921-4a69-8776-8471ddde6feb","details":{}},
{"id":"ba9a0fa7-9458-4a73-b998-d1c5d51aa165","company_id":"df8aff99-1e44-4526-b30a-3339dc204e2c","created_at":"2027-01-07T00:36:40.369+00:00","key_id":null,"action":"key.issue","subject_id":"7b7fe7a6-07a5-4172-8e01-1e7eb13e8870","details":{}},
{"id":"c1b3fb3d-db62-4653-9860-8ea536809a3e","company_id":"5854dfd2-6312-4a49-b14b-329251a8763d","created_at":"2027-01-07T00:36:40.497+00:00","key_id":"3f4ae066-f921-4a69-8776-8471ddde6feb","action":"vehicle.add","subject_id":"40609cdd-a304-40de-b0a8-01dd34ab6d8b","details":{"odometerKm": 12000}},
{"id":"4d310a23-9283-4261-8aa1-c85356a59838","company_id":"5854dfd2-6312-4a49-b14b-329251a8763d","created_at":"2027-01-07T00:36:40.549+00:00","key_id":"3f4ae066-f921-4a69-8776-8471ddde6feb","action":"driver.add","subject_id":"d7b33186-aa9e-4c0a-8af5-24b1dc6eed77","details":{}},
{"id":"eeef57da-34fa-4810-8ab0-40543d5cd5c5","company_id":"5854dfd2-6312-4a49-b14b-329251a8763d","created_at":"2027-01-07T00:36:40.549+00:00","key_id":"3f4ae066-f921-4a69-8776-8471ddde6feb","action":"driver.assign","subject_id":"d7b33186-aa9e-4c0a-8af5-24b1dc6eed77","details":{"vehicleId": "40609cdd-a304-40de-b0a8-01dd34ab6d8b"}},
{"id":"904bd271-ed0b-43a1-8167-f29720070cc0","company_id":"5854dfd2-6312-4a49-b14b-329251a8763d","created_at":"2027-01-07T00:36:40.549+00:00","key_id":"3f4ae066-f921-4a69-8776-8471ddde6feb","action":"driver.invite","subject_id":"d7b33186-aa9e-4c0a-8af5-24b1dc6eed77","details":{}},
{"id":"755378dd-273a-472d-a756-f721cbdb9a2b","company_id":"5854dfd2-6312-4a49-b14b-329251a8763d","created_at":"2027-01-07T00:36:40.936+00:00","key_id":"3f4ae066-f921-4a69-8776-8471ddde6feb","action":"zone.set","subject_id":"cc8fec58-848e-46af-ae62-2f00ed1d6dbf","details":{}},
{"id":"45d515d2-64be-4290-9121-80337304e574","company_id":"5854dfd2-6312-4a49-b14b-329251a8763d","created_at":"2027-01-07T00:36:40.936+00:00","key_id":"3f4ae066-f921-4a69-8776-8471ddde6feb","action":"zone.set","subject_id":"0c0e3125-3bbc-4965-bf4f-a0a1b477c049","details":{}},
{"id":"f48ecf6e-d7ef-4ee8-be73-298f34983c7f","company_id":"5854dfd2-6312-4a49-b14b-329251a8763d","created_at":"2027-01-07T00:36:41.421+00:00","key_id":"3f4ae066-f921-4a69-8776-8471ddde6feb","action":"odometer.correct","subject_id":"ba64c071-b47f-4942-a897-06db4540d48b","details":{"oldEndKm": 12140, "oldStartKm": 12000, "endOdometerKm": 12130, "startOdometerKm": 12000}},
{"id":"dadd7995-e1df-44c9-933f-53e6023aabae","company_id":"5854dfd2-6312-4a49-b14b-329251a8763d","created_at":"2027-01-07T00:36:41.421+00:00","key_id":"3f4ae066-f921-4a69-8776-8471ddde6feb","action":"vehicle.change","subject_id":"40609cdd-a304-40de-b0a8-01dd34ab6d8b","details":{"toKm": 12130, "fromKm": 12140, "shiftId": "ba64c071-b47f-4942-a897-06db4540d48b"}},
{"id":"0d32914d-9f95-4b8c-a5fa-4558f4c93027","company_id":"5854dfd2-6312-4a49-b14b-329251a8763d","created_at":"2027-01-07T00:36:41.489+00:00","key_id":"3f4ae066-f921-4a69-8776-8471ddde6feb","action":"cash.move","subject_id":"1bd78ed2-6154-4e65-8a5c-453a3f38f1ec","details":{"driverId": "d7b33186-aa9e-4c0a-8af5-24b1dc6eed77", "amountKwd": "50.000", "direction": "issued"}},
{"id":"86816f02-f0e3-4240-93d5-36e7cfcfe163","company_id":"5854dfd2-6312-4a49-b14b-329251a8763d","created_at":"2027-01-07T00:36:41.548+00:00","key_id":"3f4ae066-f921-4a69-8776-8471ddde6feb","action":"rule.set","subject_id":null,"details":{"everyKm": 5000, "everyDays": null, "vehicleType": "car"}},
{"id":"4638beaf-0536-416a-b810-780c120ebd3d","company_id":"5854dfd2-6312-4a49-b14b-329251a8763d","created_at":"2027-01-07T00:36:41.583+00:00","key_id":"3f4ae066-f921-4a69-8776-8471ddde6feb","action":"maintenance.record","subject_id":"40609cdd-a304-40de-b0a8-01dd34ab6d8b","details":{"lastDoneAt": "2025-10-01", "lastDoneKm": 7000}},
{"id":"d0d8efa6-1e2e-4a05-9c8d-f098b54d93f8","company_id":"5854dfd2-6312-4a49-b14b-329251a8763d","created_at":"2027-01-07T00:36:41.603+00:00","key_id":"3f4ae066-f921-4a69-8776-8471ddde6feb","action":"rating.set","subject_id":"d7b33186-aa9e-4c0a-8af5-24b1dc6eed77","details":{"month": "2025-10", "score": 4}},
{"id":"ad48d390-c0bb-41c5-a021-604447bb3246","company_id":"5854dfd2-6312-4a49-b14b-329251a8763d","created_at":"2027-01-07T00:36:41.633+00:00","key_id":"3f4ae066-f921-4a69-8776-8471ddde6feb","action":"certificate.issue","subject_id":"48be2861-b8d5-4d9f-82d9-8f221e9f0f14","details":{"driverId": "d7b33186-aa9e-4c0a-8af5-24b1dc6eed77"}},
{"id":"5077510d-406d-4e3e-92f2-aa1b7b2895ee","company_id":"df8aff99-1e44-4526-b30a-3339dc204e2c","created_at":"2027-01-07T00:36:41.659+00:00","key_id":"7b7fe7a6-07a5-4172-8e01-1e7eb13e8870","action":"offer.send","subject_id":"c445801c-0ef8-443b-9f69-e72bca49ce5f","details":{"salaryKwd": "300.000"}},
{"id":"50b3c724-0047-4543-9e13-baa2a646791b","company_id":"5854dfd2-6312-4a49-b14b-329251a8763d","created_at":"2027-01-07T00:36:41.723+00:00","key_id":"3f4ae066-f921-4a69-8776-8471ddde6feb","action":"payslip.set","subject_id":"b8f30245-3c0a-49bd-aee1-f7af6881b7bc","details":{"month": "2025-10", "netKwd": "325.750", "driverId": "d7b33186-aa9e-4c0a-8af5-24b1dc6eed77"}},
{"id":"b8c5d0f6-256a-44e4-b2a9-c073fc2cfc65","company_id":"5854dfd2-6312-4a49-b14b-329251a8763d","created_at":"2027-01-07T00:36:41.828+00:00","key_id":"3f4ae066-f921-4a69-8776-8471ddde6feb","action":"driver.add","subject_id":"8c8a86ea-73aa-41f1-926c-4c1bda84698a","details":{}},
{"id":"917ade8f-3208-47b2-8106-29e3d874fc65","company_id":"5854dfd2-6312-4a49-b14b-329251a8763d","created_at":"2027-01-07T00:36:41.828+00:00","key_id":"3f4ae066-f921-4a69-8776-8471ddde6feb","action":"driver.invite","subject_id":"8c8a86ea-73aa-41f1-926c-4c1bda84698a","details":{}},
{"id":"dc9d6c41-71ae-459f-b006-c0a322753b2e","company_id":"5854dfd2-6312-4a49-b14b-329251a8763d","created_at":"2027-01-07T00:36:41.852+00:00","key_id":"3f4ae066-f921-4a69-8776-8471ddde6feb","action":"driver.change","subject_id":"8c8a86ea-73aa-41f1-926c-4c1bda84698a","details":{"fields": ["phone"]}},
{"id":"deb33737-a6e6-4592-ba59-ae6076d06a94","company_id":"5854dfd2-6312-4a49-b14b-329251a8763d","created_at":"2027-01-07T00:36:41.852+00:00","key_id":"3f4ae066-f921-4a69-8776-8471ddde6feb","action":"driver.invite","subject_id":"8c8a86ea-73aa-41f1-926c-4c1bda84698a","details":{}}]');
insert into certificates select * from json_populate_recordset(null::certificates, '[{"id":"48be2861-b8d5-4d9f-82d9-8f221e9f0f14","person_id":"1972053f-e130-474d-b69d-fbedea7bcfcc","driver_id":"d7b33186-aa9e-4c0a-8af5-24b1dc6eed77","full_name":"Driver 1","company_name":"8297abfe-8ab9-4bdd-9916-719747baef3b","role":"Driver","from_date":"2024-01-01","to_date":"2025-10-31","verification_code":"TUDV6GRAXM","pdf_key":"c25842f5-b326-4ec6-8910-039071e4fcf2"}]');
insert into companies select * from json_populate_recordset(null::companies, '[{"id":"df8aff99-1e44-4526-b30a-3339dc204e2c","name":"c91330e4-9b39-40b3-abbf-1c9097e2ff19","zones_revision":"ea0d958d-7f81-43ce-8362-5d886cf02dbb","created_at":"2027-01-07T00:36:40.366+00:00"},
{"id":"5854dfd2-6312-4a49-b14b-329251a8763d","name":"8297abfe-8ab9-4bdd-9916-719747baef3b","zones_revision":"e4b6f26c-2693-43c5-a61d-5e3bdf024f65","created_at":"2027-01-07T00:36:40.232+00:00"}]');
insert into custody_items select * from json_populate_recordset(null::custody_items, '[{"id":"7b003e90-bec9-44be-90fa-fb17dc2efa0b","company_id":"5854dfd2-6312-4a49-b14b-329251a8763d","driver_id":"d7b33186-aa9e-4c0a-8af5-24b1dc6eed77","created_at":"2027-01-07T00:36:41.105+00:00","version":1,"company_note":"","kind":"expense","direction":null,"amount_fils":2000,"category":"fuel","receipt_photo_id":null,"item_name":null,"quantity":null,"note":"وقود · ایندھن · ईंधन · জ্বালানি","status":"pending"},
{"id":"c1f0dcb2-6ec0-46b5-93ca-3a45b7001b81","company_id":"5854dfd2-6312-4a49-b14b-329251a8763d","driver_id":"d7b33186-aa9e-4c0a-8af5-24b1dc6eed77","created_at":"2027-01-07T00:36:41.192+00:00","version":1,"company_note":"","kind":"supply","direction":null,"amount_fils":null,"category":null,"receipt_photo_id":null,"item_name":"Delivery bag","quantity":2,"note":"","status":"pending"},
{"id":"1bd78ed2-6154-4e65-8a5c-453a3f38f1ec","company_id":"5854dfd2-6312-4a49-b14b-329251a8763d","driver_id":"d7b33186-aa9e-4c0a-8af5-24b1dc6eed77","created_at":"2027-01-07T00:36:41.489+00:00","version":1,"company_note":"","kind":"cash","direction":"issued","amount_fils":50000,"category":null,"receipt_photo_id":null,"item_name":null,"quantity":null,"note":"","status":"approved"}]');
insert into drivers select * from json_populate_recordset(null::drivers, '[{"id":"d7b33186-aa9e-4c0a-8af5-24b1dc6eed77","company_id":"5854dfd2-6312-4a49-b14b-329251a8763d","person_id":"1972053f-e130-474d-b69d-fbedea7bcfcc","full_name":"Driver 1","phone":"+96566000001","invitation_language":"en","residency_expiry":null,"licence_expiry":null,"created_at":"2027-01-07T00:36:40.549+00:00","activated_at":"2027-01-07T00:36:40.804+00:00","ended_at":null},
{"id":"8c8a86ea-73aa-41f1-926c-4c1bda84698a","company_id":"5854dfd2-6312-4a49-b14b-329251a8763d","person_id":null,"full_name":"أحمد","phone":"+96599001235","invitation_language":"en","residency_expiry":null,"licence_expiry":null,"created_at":"2027-01-07T00:36:41.828+00:00","activated_at":null,"ended_at":null}]');
insert into fault_reports select * from json_populate_recordset(null::fault_reports, '[{"id":"eadef9d2-3ab6-48ed-a33f-f807992536d0","company_id":"5854dfd2-6312-4a49-b14b-329251a8763d","driver_id":"d7b33186-aa9e-4c0a-8af5-24b1dc6eed77","created_at":"2027-01-07T00:36:41.264+00:00","version":1,"company_note":"","vehicle_id":"40609cdd-a304-40de-b0a8-01dd34ab6d8b","description":"The brakes squeal","severity":"high","photo_ids":[],"status":"open"}]');
insert into hr_requests select * from json_populate_recordset(null::hr_requests, '[{"id":"031a1060-4c80-4e0b-bc49-0f2fdc80142e","company_id":"5854dfd2-6312-4a49-b14b-329251a8763d","driver_id":"d7b33186-aa9e-4c0a-8af5-24b1dc6eed77","created_at":"2027-01-07T00:36:41.306+00:00","version":1,"company_note":"","type":"leave","amount_fils":null,"from_date":"2027-01-10","to_date":"2027-01-12","from_time":null,"to_time":null,"reason":"A wedding","status":"pending"}]');
insert into inspections select * from json_populate_recordset(null::inspections, '[{"id":"c756a759-e233-4594-bd4e-881f46ffc3ba","company_id":"5854dfd2-6312-4a49-b14b-329251a8763d","driver_id":"d7b33186-aa9e-4c0a-8af5-24b1dc6eed77","created_at":"2027-01-07T00:36:41.218+00:00","vehicle_id":"40609cdd-a304-40de-b0a8-01dd34ab6d8b","shift_id":null,"items":[{"ok": true, "code": "tyres", "photoId": null}]}]');
insert into invitations select * from json_populate_recordset(null::invitations, '[{"driver_id":"d7b33186-aa9e-4c0a-8af5-24b1dc6eed77","code_hash":"HA8HiYs3ABrBglLlNkJ6TCFZiHxpMfTAQO_vPPUmlk0","expires_at":"2027-01-21T00:36:40.587+00:00","used_at":"2027-01-07T00:36:40.804+00:00"},
{"driver_id":"8c8a86ea-73aa-41f1-926c-4c1bda84698a","code_hash":"JqiqzJ59yQfEZGWjoo_OvXT0YDGQu9jTWLxfCveOB_k","expires_at":"2027-01-21T00:36:41.874+00:00","used_at":null}]');
insert into job_offers select * from json_populate_recordset(null::job_offers, '[{"id":"c26df301-fb05-4d09-8a61-cb40ea7539f8","vacancy_id":"c445801c-0ef8-443b-9f69-e72bca49ce5f","person_id":"1972053f-e130-474d-b69d-fbedea7bcfcc","status":"new"}]');
insert into maintenance_records select * from json_populate_recordset(null::maintenance_records, '[{"vehicle_id":"40609cdd-a304-40de-b0a8-01dd34ab6d8b","task":"Oil change","last_done_km":7000,"last_done_at":"2025-10-01"}]');
insert into maintenance_rules select * from json_populate_recordset(null::maintenance_rules, '[{"company_id":"5854dfd2-6312-4a49-b14b-329251a8763d","vehicle_type":"car","task":"Oil change","every_km":5000,"every_days":null}]');
insert into one_time_codes select * from json_populate_recordset(null::one_time_codes, '[{"phone_hash":"1zuvOGr0ehtMMXxs8HmJObaf5Iov-oym0fD9UC7iDVw","purpose":"sign_in","subject":"","code_hash":"v7usTENDHcmdLIODf2Jy3FJrP8RGgzZyiRS925qtyRI","attempts":0,"expires_at":"2027-01-07T00:41:41.391+00:00"}]');
insert into operations select * from json_populate_recordset(null::operations, '[{"driver_id":"d7b33186-aa9e-4c0a-8af5-24b1dc6eed77","subject":"shift/ba64c071-b47f-4942-a897-06db4540d48b","key":"create/","is_first":true},
{"driver_id":"d7b33186-aa9e-4c0a-8af5-24b1dc6eed77","subject":"custodyItem/7b003e90-bec9-44be-90fa-fb17dc2efa0b","key":"create/","is_first":true},
{"driver_id":"d7b33186-aa9e-4c0a-8af5-24b1dc6eed77","subject":"custodyItem/c1f0dcb2-6ec0-46b5-93ca-3a45b7001b81","key":"create/","is_first":true},
{"driver_id":"d7b33186-aa9e-4c0a-8af5-24b1dc6eed77","subject":"inspection/c756a759-e233-4594-bd4e-881f46ffc3ba","key":"create/","is_first":true},
{"driver_id":"d7b33186-aa9e-4c0a-8af5-24b1dc6eed77","subject":"faultReport/eadef9d2-3ab6-48ed-a33f-f807992536d0","key":"create/","is_first":true},
{"driver_id":"d7b33186-aa9e-4c0a-8af5-24b1dc6eed77","subject":"request/031a1060-4c80-4e0b-bc49-0f2fdc80142e","key":"create/","is_first":true},
{"driver_id":"d7b33186-aa9e-4c0a-8af5-24b1dc6eed77","subject":"shift/d930de91-f668-4eb3-ac25-875d8157833a","key":"create/","is_first":true}]');
insert into payslips select * from json_populate_recordset(null::payslips, '[{"id":"b8f30245-3c0a-49bd-aee1-f7af6881b7bc","driver_id":"d7b33186-aa9e-4c0a-8af5-24b1dc6eed77","month":"2025-10","net_fils":325750,"pdf_key":"cbb7f387-b783-4201-a1b8-ca0e18412f3c","company_pdf_sha256":"hu26okgxut+gqLBLtBAUHi7kGCttABRJP+Jip6Mxwgs="}]');
insert into people select * from json_populate_recordset(null::people, '[{"id":"1972053f-e130-474d-b69d-fbedea7bcfcc","phone":"+96566000001","language":"en","theme":"system","offers_consent":true,"deletion_requested_at":null}]');
insert into photos select * from json_populate_recordset(null::photos, '[{"id":"427fb3e7-6a31-4ac8-8887-05403e9c28f2","company_id":"5854dfd2-6312-4a49-b14b-329251a8763d","driver_id":"d7b33186-aa9e-4c0a-8af5-24b1dc6eed77","created_at":"2027-01-07T00:36:41.041+00:00","kind":"odometer","content_type":"image/jpeg"},
{"id":"5488abce-ce04-48fa-883e-510c679135ce","company_id":"5854dfd2-6312-4a49-b14b-329251a8763d","driver_id":"d7b33186-aa9e-4c0a-8af5-24b1dc6eed77","created_at":"2027-01-07T00:36:41.095+00:00","kind":"slip","content_type":"image/jpeg"},
{"id":"2bb08cc0-aefd-4e4a-9a23-9c9fae7d37c4","company_id":"5854dfd2-6312-4a49-b14b-329251a8763d","driver_id":"d7b33186-aa9e-4c0a-8af5-24b1dc6eed77","created_at":"2027-01-07T00:36:41.928+00:00","kind":"odometer","content_type":"image/jpeg"}]');
insert into ratings select * from json_populate_recordset(null::ratings, '[{"driver_id":"d7b33186-aa9e-4c0a-8af5-24b1dc6eed77","month":"2025-10","score":4,"comment":"وقود · ایندھن · ईंधन · জ্বালানি"}]');
insert into replaced_phones select * from json_populate_recordset(null::replaced_phones, '[{"driver_id":"8c8a86ea-73aa-41f1-926c-4c1bda84698a","phone":"+96599001234"}]');
insert into reported_readings select * from json_populate_recordset(null::reported_readings, '[{"shift_id":"ba64c071-b47f-4942-a897-06db4540d48b","reported_start_km":null,"reported_end_km":12140}]');
insert into sessions select * from json_populate_recordset(null::sessions, '[{"id":"63995b0f-d076-4a1e-b6cc-8ba4fcb40ffd","driver_id":"d7b33186-aa9e-4c0a-8af5-24b1dc6eed77","company_id":"5854dfd2-6312-4a49-b14b-329251a8763d","person_id":"1972053f-e130-474d-b69d-fbedea7bcfcc","secret_hash":"mSMR6Q8VMF9Uz0TiNu2+nhVycyKzVXraJvk2msDg4sw=","generation":0,"created_at":"2027-01-07T00:36:40.817+00:00","expires_at":"2027-03-08T00:36:40.817+00:00"}]');
insert into shifts select * from json_populate_recordset(null::shifts, '[{"id":"ba64c071-b47f-4942-a897-06db4540d48b","company_id":"5854dfd2-6312-4a49-b14b-329251a8763d","driver_id":"d7b33186-aa9e-4c0a-8af5-24b1dc6eed77","vehicle_id":"40609cdd-a304-40de-b0a8-01dd34ab6d8b","status":"closed","flags":["zone_disputed"],"start_at":"2027-01-06T15:36:40.957+00:00","start_odometer_km":12000,"start_floor_km":12000,"original_start_odometer_km":null,"start_cash_fils":5250,"start_photo_id":"427fb3e7-6a31-4ac8-8887-05403e9c28f2","start_lat":29.33,"start_lng":48.07,"start_accuracy_m":null,"start_mocked":false,"start_zone_outcome":"inside","start_zone":{"name": "Salmiya hub", "nameAr": "مركز السالمية"},"end_at":"2027-01-06T23:36:41.054+00:00","end_odometer_km":12130,"end_cash_fils":31005,"order_count":14,"slip_photo_id":"5488abce-ce04-48fa-883e-510c679135ce","end_lat":29.33,"end_lng":48.07,"end_accuracy_m":null,"end_mocked":false,"end_zone_outcome":"inside","end_zone":{"name": "Salmiya hub", "nameAr": "مركز السالمية"},"odometer_reviewed_at":"2027-01-07T00:36:41.421+00:00"},
{"id":"d930de91-f668-4eb3-ac25-875d8157833a","company_id":"5854dfd2-6312-4a49-b14b-329251a8763d","driver_id":"d7b33186-aa9e-4c0a-8af5-24b1dc6eed77","vehicle_id":"40609cdd-a304-40de-b0a8-01dd34ab6d8b","status":"active","flags":["zone_disputed"],"start_at":"2027-01-07T00:36:41.895+00:00","start_odometer_km":12140,"start_floor_km":12130,"original_start_odometer_km":null,"start_cash_fils":5250,"start_photo_id":"2bb08cc0-aefd-4e4a-9a23-9c9fae7d37c4","start_lat":29.33,"start_lng":48.07,"start_accuracy_m":null,"start_mocked":false,"start_zone_outcome":"inside","start_zone":{"name": "Salmiya hub", "nameAr": "مركز السالمية"},"end_at":null,"end_odometer_km":null,"end_cash_fils":null,"order_count":null,"slip_photo_id":null,"end_lat":null,"end_lng":null,"end_accuracy_m":null,"end_mocked":null,"end_zone_outcome":null,"end_zone":null,"odometer_reviewed_at":null}]');
insert into throttles select * from json_populate_recordset(null::throttles, '[{"key_hash":"t7MVtKdZ2r7VgIqwm0serTzhUjwtRBCGelEN2ylybHY","count":1,"expires_at":"2027-01-07T01:36:40.687+00:00"},
{"key_hash":"LTVI9Vkx9yY6sPV4lez2BhFLhpQLkGxqtOsbel7AYuo","count":1,"expires_at":"2027-01-07T00:51:40.702+00:00"},
{"key_hash":"HkWsM5SAThjf7dJY2Tj0QPYYDpo3POKYgL7NHdFkcVY","count":1,"expires_at":"2027-01-08T00:36:40.711+00:00"},
{"key_hash":"LPqVkmxQd57lLKqevXhrSMij71GKMMIwjEPlEVJqZcM","count":1,"expires_at":"2027-01-08T00:36:41.708+00:00"}]');
insert into vacancies select * from json_populate_recordset(null::vacancies, '[{"id":"c445801c-0ef8-443b-9f69-e72bca49ce5f","company_id":"df8aff99-1e44-4526-b30a-3339dc204e2c","role":"Driver","salary_fils":300000,"message":"","created_at":"2027-01-07T00:36:41.659+00:00","expires_at":"2027-01-08T00:36:41.656+00:00"}]');
insert into vehicles select * from json_populate_recordset(null::vehicles, '[{"id":"40609cdd-a304-40de-b0a8-01dd34ab6d8b","company_id":"5854dfd2-6312-4a49-b14b-329251a8763d","plate":"66-1","type":"car","current_odometer_km":12140}]');
insert into zones select * from json_populate_recordset(null::zones, '[{"id":"cc8fec58-848e-46af-ae62-2f00ed1d6dbf","company_id":"5854dfd2-6312-4a49-b14b-329251a8763d","position":0,"name":"Shuwaikh depot","name_ar":"مستودع الشويخ","polygon":{"type": "Polygon", "coordinates": [[[47.925, 29.325], [47.955, 29.325], [47.955, 29.345], [47.925, 29.345], [47.925, 29.325]]]}},
{"id":"0c0e3125-3bbc-4965-bf4f-a0a1b477c049","company_id":"5854dfd2-6312-4a49-b14b-329251a8763d","position":1,"name":"Salmiya hub","name_ar":"مركز السالمية","polygon":{"type": "Polygon", "coordinates": [[[48.06, 29.32], [48.09, 29.325], [48.085, 29.345], [48.055, 29.34], [48.06, 29.32]]]}}]');
