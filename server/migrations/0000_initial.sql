CREATE TABLE "one_time_codes" (
	"phone_hash" text NOT NULL,
	"purpose" text NOT NULL,
	"subject" text NOT NULL,
	"code_hash" text NOT NULL,
	"attempts" integer NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "one_time_codes_phone_hash_purpose_subject_pk" PRIMARY KEY("phone_hash","purpose","subject")
);
--> statement-breakpoint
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
--> statement-breakpoint
CREATE TABLE "throttles" (
	"key_hash" text PRIMARY KEY NOT NULL,
	"count" integer NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "admin_keys" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"name" text NOT NULL,
	"secret_hash" text NOT NULL,
	"revoked_at" timestamp (3) with time zone,
	CONSTRAINT "admin_keys_secretHash_unique" UNIQUE("secret_hash")
);
--> statement-breakpoint
CREATE TABLE "audit_log" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"key_id" uuid,
	"action" text NOT NULL,
	"subject_id" uuid,
	"details" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "replaced_phones" (
	"driver_id" uuid NOT NULL,
	"phone" text NOT NULL,
	CONSTRAINT "replaced_phones_driver_id_phone_pk" PRIMARY KEY("driver_id","phone")
);
--> statement-breakpoint
CREATE TABLE "reported_readings" (
	"shift_id" uuid PRIMARY KEY NOT NULL,
	"reported_start_km" integer,
	"reported_end_km" integer
);
--> statement-breakpoint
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
--> statement-breakpoint
CREATE TABLE "job_offers" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"vacancy_id" uuid NOT NULL,
	"person_id" uuid NOT NULL,
	"status" text DEFAULT 'new' NOT NULL,
	CONSTRAINT "job_offers_one_per_person" UNIQUE("person_id","vacancy_id")
);
--> statement-breakpoint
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
--> statement-breakpoint
CREATE TABLE "ratings" (
	"driver_id" uuid NOT NULL,
	"month" text NOT NULL,
	"score" integer NOT NULL,
	"comment" text DEFAULT '' NOT NULL,
	CONSTRAINT "ratings_driver_id_month_pk" PRIMARY KEY("driver_id","month")
);
--> statement-breakpoint
CREATE TABLE "vacancies" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid NOT NULL,
	"role" text NOT NULL,
	"salary_fils" integer NOT NULL,
	"message" text DEFAULT '' NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "assignments" (
	"driver_id" uuid PRIMARY KEY NOT NULL,
	"vehicle_id" uuid NOT NULL
);
--> statement-breakpoint
CREATE TABLE "maintenance_records" (
	"vehicle_id" uuid NOT NULL,
	"task" text NOT NULL,
	"last_done_km" integer NOT NULL,
	"last_done_at" date NOT NULL,
	CONSTRAINT "maintenance_records_vehicle_id_task_pk" PRIMARY KEY("vehicle_id","task")
);
--> statement-breakpoint
CREATE TABLE "maintenance_rules" (
	"company_id" uuid NOT NULL,
	"vehicle_type" text NOT NULL,
	"task" text NOT NULL,
	"every_km" integer,
	"every_days" integer,
	CONSTRAINT "maintenance_rules_company_id_vehicle_type_task_pk" PRIMARY KEY("company_id","vehicle_type","task")
);
--> statement-breakpoint
CREATE TABLE "vehicles" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid NOT NULL,
	"plate" text NOT NULL,
	"type" text NOT NULL,
	"current_odometer_km" integer NOT NULL,
	CONSTRAINT "vehicles_one_plate_per_company" UNIQUE("company_id","plate")
);
--> statement-breakpoint
CREATE TABLE "zones" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"name" text NOT NULL,
	"name_ar" text,
	"polygon" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "operations" (
	"driver_id" uuid NOT NULL,
	"subject" text NOT NULL,
	"key" text NOT NULL,
	"is_first" boolean DEFAULT false NOT NULL,
	CONSTRAINT "operations_driver_id_subject_key_pk" PRIMARY KEY("driver_id","subject","key")
);
--> statement-breakpoint
CREATE TABLE "companies" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"zones_revision" uuid DEFAULT gen_random_uuid() NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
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
--> statement-breakpoint
CREATE TABLE "invitations" (
	"driver_id" uuid PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"used_at" timestamp (3) with time zone,
	CONSTRAINT "invitations_codeHash_unique" UNIQUE("code_hash")
);
--> statement-breakpoint
CREATE TABLE "people" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"phone" text NOT NULL,
	"language" text DEFAULT 'en' NOT NULL,
	"theme" text DEFAULT 'system' NOT NULL,
	"offers_consent" boolean DEFAULT false NOT NULL,
	"deletion_requested_at" timestamp (3) with time zone,
	CONSTRAINT "people_phone_unique" UNIQUE("phone")
);
--> statement-breakpoint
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
--> statement-breakpoint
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
--> statement-breakpoint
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
--> statement-breakpoint
CREATE TABLE "inspections" (
	"id" uuid PRIMARY KEY NOT NULL,
	"company_id" uuid NOT NULL,
	"driver_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"vehicle_id" uuid NOT NULL,
	"shift_id" uuid,
	"items" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "photos" (
	"id" uuid PRIMARY KEY NOT NULL,
	"company_id" uuid NOT NULL,
	"driver_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"kind" text NOT NULL,
	"content_type" text NOT NULL
);
--> statement-breakpoint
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
--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_driver_id_drivers_id_fk" FOREIGN KEY ("driver_id") REFERENCES "public"."drivers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_person_id_people_id_fk" FOREIGN KEY ("person_id") REFERENCES "public"."people"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "admin_keys" ADD CONSTRAINT "admin_keys_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "audit_log" ADD CONSTRAINT "audit_log_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "audit_log" ADD CONSTRAINT "audit_log_key_id_admin_keys_id_fk" FOREIGN KEY ("key_id") REFERENCES "public"."admin_keys"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "replaced_phones" ADD CONSTRAINT "replaced_phones_driver_id_invitations_driver_id_fk" FOREIGN KEY ("driver_id") REFERENCES "public"."invitations"("driver_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reported_readings" ADD CONSTRAINT "reported_readings_shift_id_shifts_id_fk" FOREIGN KEY ("shift_id") REFERENCES "public"."shifts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "certificates" ADD CONSTRAINT "certificates_person_id_people_id_fk" FOREIGN KEY ("person_id") REFERENCES "public"."people"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "certificates" ADD CONSTRAINT "certificates_driver_id_drivers_id_fk" FOREIGN KEY ("driver_id") REFERENCES "public"."drivers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "job_offers" ADD CONSTRAINT "job_offers_vacancy_id_vacancies_id_fk" FOREIGN KEY ("vacancy_id") REFERENCES "public"."vacancies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "job_offers" ADD CONSTRAINT "job_offers_person_id_people_id_fk" FOREIGN KEY ("person_id") REFERENCES "public"."people"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payslips" ADD CONSTRAINT "payslips_driver_id_drivers_id_fk" FOREIGN KEY ("driver_id") REFERENCES "public"."drivers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ratings" ADD CONSTRAINT "ratings_driver_id_drivers_id_fk" FOREIGN KEY ("driver_id") REFERENCES "public"."drivers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "vacancies" ADD CONSTRAINT "vacancies_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "assignments" ADD CONSTRAINT "assignments_driver_id_drivers_id_fk" FOREIGN KEY ("driver_id") REFERENCES "public"."drivers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "assignments" ADD CONSTRAINT "assignments_vehicle_id_vehicles_id_fk" FOREIGN KEY ("vehicle_id") REFERENCES "public"."vehicles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "maintenance_records" ADD CONSTRAINT "maintenance_records_vehicle_id_vehicles_id_fk" FOREIGN KEY ("vehicle_id") REFERENCES "public"."vehicles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "maintenance_rules" ADD CONSTRAINT "maintenance_rules_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "vehicles" ADD CONSTRAINT "vehicles_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "zones" ADD CONSTRAINT "zones_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "drivers" ADD CONSTRAINT "drivers_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "drivers" ADD CONSTRAINT "drivers_person_id_people_id_fk" FOREIGN KEY ("person_id") REFERENCES "public"."people"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invitations" ADD CONSTRAINT "invitations_driver_id_drivers_id_fk" FOREIGN KEY ("driver_id") REFERENCES "public"."drivers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "custody_items" ADD CONSTRAINT "custody_items_driver_id_drivers_id_fk" FOREIGN KEY ("driver_id") REFERENCES "public"."drivers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "fault_reports" ADD CONSTRAINT "fault_reports_driver_id_drivers_id_fk" FOREIGN KEY ("driver_id") REFERENCES "public"."drivers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "fault_reports" ADD CONSTRAINT "fault_reports_vehicle_id_vehicles_id_fk" FOREIGN KEY ("vehicle_id") REFERENCES "public"."vehicles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "hr_requests" ADD CONSTRAINT "hr_requests_driver_id_drivers_id_fk" FOREIGN KEY ("driver_id") REFERENCES "public"."drivers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "inspections" ADD CONSTRAINT "inspections_driver_id_drivers_id_fk" FOREIGN KEY ("driver_id") REFERENCES "public"."drivers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "inspections" ADD CONSTRAINT "inspections_vehicle_id_vehicles_id_fk" FOREIGN KEY ("vehicle_id") REFERENCES "public"."vehicles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_driver_id_drivers_id_fk" FOREIGN KEY ("driver_id") REFERENCES "public"."drivers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shifts" ADD CONSTRAINT "shifts_driver_id_drivers_id_fk" FOREIGN KEY ("driver_id") REFERENCES "public"."drivers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shifts" ADD CONSTRAINT "shifts_vehicle_id_vehicles_id_fk" FOREIGN KEY ("vehicle_id") REFERENCES "public"."vehicles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_by_driver" ON "sessions" USING btree ("driver_id");--> statement-breakpoint
CREATE INDEX "sessions_by_person" ON "sessions" USING btree ("person_id");--> statement-breakpoint
CREATE INDEX "admin_keys_by_company" ON "admin_keys" USING btree ("company_id");--> statement-breakpoint
CREATE INDEX "audit_log_by_company" ON "audit_log" USING btree ("company_id","created_at","id");--> statement-breakpoint
CREATE INDEX "audit_log_by_subject" ON "audit_log" USING btree ("subject_id");--> statement-breakpoint
CREATE INDEX "certificates_by_person" ON "certificates" USING btree ("person_id");--> statement-breakpoint
CREATE INDEX "certificates_by_driver" ON "certificates" USING btree ("driver_id");--> statement-breakpoint
CREATE INDEX "job_offers_by_vacancy" ON "job_offers" USING btree ("vacancy_id");--> statement-breakpoint
CREATE INDEX "assignments_by_vehicle" ON "assignments" USING btree ("vehicle_id");--> statement-breakpoint
CREATE INDEX "zones_by_company" ON "zones" USING btree ("company_id","position");--> statement-breakpoint
CREATE UNIQUE INDEX "operations_one_first_per_record" ON "operations" USING btree ("driver_id","subject") WHERE "operations"."is_first";--> statement-breakpoint
CREATE UNIQUE INDEX "drivers_one_employment_per_company" ON "drivers" USING btree ("company_id","phone") WHERE "drivers"."ended_at" is null;--> statement-breakpoint
CREATE INDEX "drivers_by_company" ON "drivers" USING btree ("company_id","created_at","id");--> statement-breakpoint
CREATE INDEX "drivers_by_person" ON "drivers" USING btree ("person_id");--> statement-breakpoint
CREATE INDEX "people_awaiting_erasure" ON "people" USING btree ("deletion_requested_at") WHERE "people"."deletion_requested_at" is not null;--> statement-breakpoint
CREATE INDEX "custody_items_by_driver" ON "custody_items" USING btree ("driver_id","created_at","id");--> statement-breakpoint
CREATE INDEX "custody_items_by_company" ON "custody_items" USING btree ("company_id","created_at","id");--> statement-breakpoint
CREATE INDEX "custody_items_pending" ON "custody_items" USING btree ("company_id","created_at","id") WHERE "custody_items"."status" = 'pending';--> statement-breakpoint
CREATE INDEX "fault_reports_by_driver" ON "fault_reports" USING btree ("driver_id","created_at","id");--> statement-breakpoint
CREATE INDEX "fault_reports_by_company" ON "fault_reports" USING btree ("company_id","created_at","id");--> statement-breakpoint
CREATE INDEX "fault_reports_unclosed" ON "fault_reports" USING btree ("company_id","created_at","id") WHERE "fault_reports"."status" <> 'closed';--> statement-breakpoint
CREATE INDEX "hr_requests_by_driver" ON "hr_requests" USING btree ("driver_id","created_at","id");--> statement-breakpoint
CREATE INDEX "hr_requests_by_company" ON "hr_requests" USING btree ("company_id","created_at","id");--> statement-breakpoint
CREATE INDEX "hr_requests_pending" ON "hr_requests" USING btree ("company_id","created_at","id") WHERE "hr_requests"."status" = 'pending';--> statement-breakpoint
CREATE INDEX "inspections_by_driver" ON "inspections" USING btree ("driver_id","created_at","id");--> statement-breakpoint
CREATE INDEX "inspections_by_company" ON "inspections" USING btree ("company_id","created_at","id");--> statement-breakpoint
CREATE INDEX "photos_by_driver" ON "photos" USING btree ("driver_id");--> statement-breakpoint
CREATE UNIQUE INDEX "shifts_one_active_per_driver" ON "shifts" USING btree ("driver_id") WHERE "shifts"."status" = 'active';--> statement-breakpoint
CREATE INDEX "shifts_by_driver" ON "shifts" USING btree ("driver_id","start_at","id");--> statement-breakpoint
CREATE INDEX "shifts_by_company" ON "shifts" USING btree ("company_id","start_at","id");--> statement-breakpoint
CREATE INDEX "shifts_flagged" ON "shifts" USING btree ("company_id","start_at","id") WHERE "shifts"."flags" <> '{}';