CREATE TABLE "AccessToken" (
	"hash" text PRIMARY KEY NOT NULL,
	"sessionId" uuid NOT NULL,
	"expiresAt" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "Account" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"phone" text NOT NULL,
	"lastStamp" bigint DEFAULT 0 NOT NULL,
	"createdAt" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "Account_phone_unique" UNIQUE("phone")
);
--> statement-breakpoint
CREATE TABLE "DeletedAccount" (
	"id" uuid PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "Install" (
	"ownerId" uuid NOT NULL,
	"deviceHash" text NOT NULL,
	"invoiceMark" text NOT NULL,
	CONSTRAINT "Install_ownerId_deviceHash_pk" PRIMARY KEY("ownerId","deviceHash")
);
--> statement-breakpoint
CREATE TABLE "Photo" (
	"ownerId" uuid NOT NULL,
	"sha256" text NOT NULL,
	"contentType" text NOT NULL,
	"bytes" "bytea" NOT NULL,
	CONSTRAINT "Photo_ownerId_sha256_pk" PRIMARY KEY("ownerId","sha256")
);
--> statement-breakpoint
CREATE TABLE "RateLimit" (
	"key" text PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "Session" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"ownerId" uuid NOT NULL,
	"refreshHash" text NOT NULL,
	"expiresAt" timestamp with time zone NOT NULL,
	CONSTRAINT "Session_refreshHash_unique" UNIQUE("refreshHash")
);
--> statement-breakpoint
CREATE TABLE "SignInCode" (
	"phoneHash" text PRIMARY KEY NOT NULL,
	"codeHash" text NOT NULL,
	"tries" integer NOT NULL,
	"expiresAt" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "Book" (
	"ownerId" uuid NOT NULL,
	"id" uuid NOT NULL,
	"stamp" bigint NOT NULL,
	"updatedAt" bigint NOT NULL,
	"fieldTimes" jsonb,
	"shopId" uuid NOT NULL,
	"kind" text NOT NULL,
	"name" text NOT NULL,
	"archived" boolean NOT NULL,
	"isMain" boolean,
	CONSTRAINT "Book_ownerId_id_pk" PRIMARY KEY("ownerId","id")
);
--> statement-breakpoint
CREATE TABLE "CashEntry" (
	"ownerId" uuid NOT NULL,
	"id" uuid NOT NULL,
	"stamp" bigint NOT NULL,
	"updatedAt" bigint NOT NULL,
	"fieldTimes" jsonb,
	"bookId" uuid NOT NULL,
	"direction" text NOT NULL,
	"category" text NOT NULL,
	"amountPaisa" bigint NOT NULL,
	"date" bigint NOT NULL,
	"day" date NOT NULL,
	"note" text,
	"invoiceId" uuid,
	"deleted" boolean NOT NULL,
	CONSTRAINT "CashEntry_ownerId_id_pk" PRIMARY KEY("ownerId","id")
);
--> statement-breakpoint
CREATE TABLE "Contact" (
	"ownerId" uuid NOT NULL,
	"id" uuid NOT NULL,
	"stamp" bigint NOT NULL,
	"updatedAt" bigint NOT NULL,
	"fieldTimes" jsonb,
	"bookId" uuid NOT NULL,
	"name" text NOT NULL,
	"role" text,
	"phone" text,
	"photoUrl" text,
	"address" text,
	"note" text,
	"nextPayDate" date,
	"remindedOn" date,
	"archived" boolean NOT NULL,
	"deleted" boolean NOT NULL,
	CONSTRAINT "Contact_ownerId_id_pk" PRIMARY KEY("ownerId","id")
);
--> statement-breakpoint
CREATE TABLE "EntryEdit" (
	"ownerId" uuid NOT NULL,
	"id" uuid NOT NULL,
	"stamp" bigint NOT NULL,
	"updatedAt" bigint NOT NULL,
	"fieldTimes" jsonb,
	"entryId" uuid NOT NULL,
	"kind" text NOT NULL,
	"before" jsonb NOT NULL,
	"after" jsonb NOT NULL,
	"date" bigint NOT NULL,
	"day" date NOT NULL,
	CONSTRAINT "EntryEdit_ownerId_id_pk" PRIMARY KEY("ownerId","id")
);
--> statement-breakpoint
CREATE TABLE "Invoice" (
	"ownerId" uuid NOT NULL,
	"id" uuid NOT NULL,
	"stamp" bigint NOT NULL,
	"updatedAt" bigint NOT NULL,
	"fieldTimes" jsonb,
	"shopId" uuid NOT NULL,
	"number" text NOT NULL,
	"runningNo" integer,
	"kind" text NOT NULL,
	"contactId" uuid,
	"lines" jsonb NOT NULL,
	"discountPaisa" bigint NOT NULL,
	"totalPaisa" bigint NOT NULL,
	"paidPaisa" bigint NOT NULL,
	"status" text NOT NULL,
	"date" bigint NOT NULL,
	"day" date NOT NULL,
	CONSTRAINT "Invoice_ownerId_id_pk" PRIMARY KEY("ownerId","id")
);
--> statement-breakpoint
CREATE TABLE "LedgerEntry" (
	"ownerId" uuid NOT NULL,
	"id" uuid NOT NULL,
	"stamp" bigint NOT NULL,
	"updatedAt" bigint NOT NULL,
	"fieldTimes" jsonb,
	"contactId" uuid NOT NULL,
	"bookId" uuid NOT NULL,
	"invoiceId" uuid,
	"type" text NOT NULL,
	"purpose" text NOT NULL,
	"amountPaisa" bigint NOT NULL,
	"date" bigint NOT NULL,
	"day" date NOT NULL,
	"note" text,
	"photoUrl" text,
	"deleted" boolean NOT NULL,
	CONSTRAINT "LedgerEntry_ownerId_id_pk" PRIMARY KEY("ownerId","id")
);
--> statement-breakpoint
CREATE TABLE "Product" (
	"ownerId" uuid NOT NULL,
	"id" uuid NOT NULL,
	"stamp" bigint NOT NULL,
	"updatedAt" bigint NOT NULL,
	"fieldTimes" jsonb,
	"shopId" uuid NOT NULL,
	"name" text NOT NULL,
	"unit" text NOT NULL,
	"buyPricePaisa" bigint NOT NULL,
	"sellPricePaisa" bigint NOT NULL,
	"lowStockAt" numeric(12, 3),
	"deleted" boolean NOT NULL,
	CONSTRAINT "Product_ownerId_id_pk" PRIMARY KEY("ownerId","id")
);
--> statement-breakpoint
CREATE TABLE "Shop" (
	"ownerId" uuid NOT NULL,
	"id" uuid NOT NULL,
	"stamp" bigint NOT NULL,
	"updatedAt" bigint NOT NULL,
	"fieldTimes" jsonb,
	"name" text NOT NULL,
	"type" text NOT NULL,
	"address" text,
	"invoicePrefix" text NOT NULL,
	"nextInvoiceNo" integer NOT NULL,
	"createdAt" bigint NOT NULL,
	CONSTRAINT "Shop_ownerId_id_pk" PRIMARY KEY("ownerId","id")
);
--> statement-breakpoint
CREATE TABLE "StockMove" (
	"ownerId" uuid NOT NULL,
	"id" uuid NOT NULL,
	"stamp" bigint NOT NULL,
	"updatedAt" bigint NOT NULL,
	"fieldTimes" jsonb,
	"productId" uuid NOT NULL,
	"qtyDelta" numeric(12, 3) NOT NULL,
	"reason" text NOT NULL,
	"note" text,
	"invoiceId" uuid,
	"date" bigint NOT NULL,
	"day" date NOT NULL,
	CONSTRAINT "StockMove_ownerId_id_pk" PRIMARY KEY("ownerId","id")
);
--> statement-breakpoint
CREATE TABLE "User" (
	"ownerId" uuid NOT NULL,
	"id" uuid NOT NULL,
	"stamp" bigint NOT NULL,
	"updatedAt" bigint NOT NULL,
	"fieldTimes" jsonb,
	"displayName" text NOT NULL,
	"language" text NOT NULL,
	"digitStyle" text NOT NULL,
	"reminderTime" text NOT NULL,
	"smsTemplate" text,
	CONSTRAINT "User_ownerId_id_pk" PRIMARY KEY("ownerId","id")
);
--> statement-breakpoint
ALTER TABLE "AccessToken" ADD CONSTRAINT "AccessToken_sessionId_Session_id_fk" FOREIGN KEY ("sessionId") REFERENCES "public"."Session"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "Install" ADD CONSTRAINT "Install_ownerId_Account_id_fk" FOREIGN KEY ("ownerId") REFERENCES "public"."Account"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "Photo" ADD CONSTRAINT "Photo_ownerId_Account_id_fk" FOREIGN KEY ("ownerId") REFERENCES "public"."Account"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "Session" ADD CONSTRAINT "Session_ownerId_Account_id_fk" FOREIGN KEY ("ownerId") REFERENCES "public"."Account"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "AccessToken_session" ON "AccessToken" USING btree ("sessionId");--> statement-breakpoint
CREATE INDEX "Session_owner" ON "Session" USING btree ("ownerId");--> statement-breakpoint
CREATE INDEX "Book_stamp" ON "Book" USING btree ("ownerId","stamp") WHERE stamp > 0;--> statement-breakpoint
CREATE INDEX "CashEntry_stamp" ON "CashEntry" USING btree ("ownerId","stamp") WHERE stamp > 0;--> statement-breakpoint
CREATE INDEX "Contact_stamp" ON "Contact" USING btree ("ownerId","stamp") WHERE stamp > 0;--> statement-breakpoint
CREATE INDEX "EntryEdit_stamp" ON "EntryEdit" USING btree ("ownerId","stamp") WHERE stamp > 0;--> statement-breakpoint
CREATE INDEX "Invoice_stamp" ON "Invoice" USING btree ("ownerId","stamp") WHERE stamp > 0;--> statement-breakpoint
CREATE INDEX "LedgerEntry_stamp" ON "LedgerEntry" USING btree ("ownerId","stamp") WHERE stamp > 0;--> statement-breakpoint
CREATE INDEX "Product_stamp" ON "Product" USING btree ("ownerId","stamp") WHERE stamp > 0;--> statement-breakpoint
CREATE INDEX "Shop_stamp" ON "Shop" USING btree ("ownerId","stamp") WHERE stamp > 0;--> statement-breakpoint
CREATE INDEX "StockMove_stamp" ON "StockMove" USING btree ("ownerId","stamp") WHERE stamp > 0;--> statement-breakpoint
CREATE INDEX "User_stamp" ON "User" USING btree ("ownerId","stamp") WHERE stamp > 0;