CREATE TABLE `members` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` text NOT NULL,
	`email` text NOT NULL,
	`name` text NOT NULL,
	`role` text NOT NULL,
	`status` text NOT NULL,
	`locale` text NOT NULL,
	`joinedAt` text
);
--> statement-breakpoint
CREATE TABLE `organizations` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` text NOT NULL,
	`name` text NOT NULL,
	`isOnboarded` integer NOT NULL,
	`country` text NOT NULL,
	`currency` text NOT NULL,
	`timeZone` text NOT NULL,
	`industry` text NOT NULL,
	`postalAddress` text NOT NULL,
	`callingStartMinute` integer NOT NULL,
	`callingEndMinute` integer NOT NULL,
	`seatCount` integer NOT NULL,
	`billingStatus` text NOT NULL,
	`trialEndsAt` text NOT NULL,
	`salesforceConnected` integer NOT NULL,
	`cardPaymentsEnabled` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `activities` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` text NOT NULL,
	`repId` text NOT NULL,
	`contactId` text,
	`campaignId` text,
	`type` text NOT NULL,
	`outcome` text,
	`at` text NOT NULL,
	`meta` text DEFAULT '{}' NOT NULL
);
--> statement-breakpoint
CREATE INDEX `activitiesByContact` ON `activities` (`contactId`,`at`);--> statement-breakpoint
CREATE INDEX `activitiesByRep` ON `activities` (`repId`,`at`);--> statement-breakpoint
CREATE INDEX `activitiesByCampaign` ON `activities` (`campaignId`,`at`);--> statement-breakpoint
CREATE TABLE `addressBookLinks` (
	`contactId` text PRIMARY KEY NOT NULL,
	`entryId` text NOT NULL,
	`contactSnapshot` text NOT NULL,
	`entrySnapshot` text NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `addressBookLinks_entryId_unique` ON `addressBookLinks` (`entryId`);--> statement-breakpoint
CREATE TABLE `pendingCalls` (
	`id` text PRIMARY KEY NOT NULL,
	`contactId` text NOT NULL,
	`contactName` text NOT NULL,
	`campaignId` text,
	`phone` text NOT NULL,
	`isOutsideHours` integer NOT NULL,
	`startedAt` text NOT NULL,
	`returnedAt` text
);
--> statement-breakpoint
CREATE TABLE `campaigns` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` text NOT NULL,
	`ownerId` text NOT NULL,
	`name` text NOT NULL,
	`listId` text,
	`sourceCampaignId` text,
	`mode` text NOT NULL,
	`answerTemplateId` text,
	`noAnswerTemplateId` text,
	`callScript` text DEFAULT '' NOT NULL,
	`status` text DEFAULT 'draft' NOT NULL,
	`cursor` integer DEFAULT 0 NOT NULL,
	`exclusionCounts` text DEFAULT '{}' NOT NULL,
	`createdAt` text NOT NULL,
	`startedAt` text,
	`queue` text DEFAULT '[]' NOT NULL
);
--> statement-breakpoint
CREATE INDEX `campaignsByOwner` ON `campaigns` (`ownerId`,`status`);--> statement-breakpoint
CREATE TABLE `checkIns` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` text NOT NULL,
	`repId` text NOT NULL,
	`contactId` text,
	`lat` real NOT NULL,
	`lng` real NOT NULL,
	`accuracyM` real NOT NULL,
	`address` text,
	`isAddressApproximate` integer DEFAULT false NOT NULL,
	`note` text,
	`at` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `checkInsByRep` ON `checkIns` (`repId`,`at`);--> statement-breakpoint
CREATE TABLE `contacts` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` text NOT NULL,
	`ownerId` text NOT NULL,
	`firstName` text NOT NULL,
	`lastName` text NOT NULL,
	`phones` text DEFAULT '[]' NOT NULL,
	`email` text,
	`address` text,
	`city` text,
	`company` text,
	`stage` text DEFAULT 'lead' NOT NULL,
	`tags` text DEFAULT '[]' NOT NULL,
	`notes` text DEFAULT '' NOT NULL,
	`dnc` integer DEFAULT false NOT NULL,
	`lat` real,
	`lng` real,
	`geocodePrecision` text,
	`timeZones` text DEFAULT '[]' NOT NULL,
	`externalIds` text DEFAULT '{}' NOT NULL,
	`lastOutcome` text,
	`lastCalledAt` text,
	`importId` text,
	`createdAt` text NOT NULL,
	`sortKey` text NOT NULL,
	`searchText` text NOT NULL,
	`cityKey` text DEFAULT '' NOT NULL,
	`tagKeys` text DEFAULT '' NOT NULL
);
--> statement-breakpoint
CREATE INDEX `contactsByStage` ON `contacts` (`stage`,`sortKey`,`searchText`);--> statement-breakpoint
CREATE INDEX `contactsByCriteria` ON `contacts` (`stage`,`cityKey`,`lastOutcome`,`ownerId`,`createdAt`,`tagKeys`);--> statement-breakpoint
CREATE TABLE `dncEntries` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` text NOT NULL,
	`phone` text NOT NULL,
	`reason` text DEFAULT '' NOT NULL,
	`addedBy` text NOT NULL,
	`addedAt` text NOT NULL,
	`searchText` text DEFAULT '' NOT NULL
);
--> statement-breakpoint
CREATE INDEX `dncEntriesByPhone` ON `dncEntries` (`phone`);--> statement-breakpoint
CREATE INDEX `dncEntriesByDate` ON `dncEntries` (`addedAt`,`phone`,`addedBy`,`searchText`);--> statement-breakpoint
CREATE TABLE `invoiceEmails` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` text NOT NULL,
	`invoiceId` text NOT NULL,
	`contactId` text NOT NULL,
	`recipient` text NOT NULL,
	`language` text NOT NULL,
	`mediaId` text,
	`createdBy` text NOT NULL,
	`createdAt` text NOT NULL,
	`sentAt` text
);
--> statement-breakpoint
CREATE INDEX `invoiceEmailsByInvoice` ON `invoiceEmails` (`invoiceId`);--> statement-breakpoint
CREATE INDEX `invoiceEmailsByMedia` ON `invoiceEmails` (`mediaId`);--> statement-breakpoint
CREATE TABLE `invoices` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` text NOT NULL,
	`contactId` text NOT NULL,
	`createdBy` text NOT NULL,
	`createdAt` text NOT NULL,
	`discountMinor` integer DEFAULT 0 NOT NULL,
	`taxRatePct` real DEFAULT 0 NOT NULL,
	`dueAt` text NOT NULL,
	`issuedAt` text,
	`voidedAt` text,
	`subtotalMinor` integer NOT NULL,
	`taxMinor` integer NOT NULL,
	`totalMinor` integer NOT NULL,
	`paidMinor` integer DEFAULT 0 NOT NULL,
	`number` text,
	`customerName` text,
	`customerAddress` text,
	`paymentLinkUrl` text,
	`note` text DEFAULT '' NOT NULL,
	`lines` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `invoicesByCreation` ON `invoices` (`createdAt`);--> statement-breakpoint
CREATE INDEX `invoicesByContact` ON `invoices` (`contactId`,`createdAt`);--> statement-breakpoint
CREATE TABLE `items` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` text NOT NULL,
	`name` text NOT NULL,
	`sku` text,
	`unitPriceMinor` integer NOT NULL,
	`taxRatePct` real DEFAULT 0 NOT NULL,
	`searchText` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `itemsBySearchText` ON `items` (`searchText`);--> statement-breakpoint
CREATE TABLE `payments` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` text NOT NULL,
	`invoiceId` text NOT NULL,
	`repId` text NOT NULL,
	`amountMinor` integer NOT NULL,
	`method` text NOT NULL,
	`reference` text DEFAULT '' NOT NULL,
	`at` text NOT NULL,
	`reversedPaymentId` text,
	`externalId` text
);
--> statement-breakpoint
CREATE INDEX `paymentsByInvoice` ON `payments` (`invoiceId`,`amountMinor`);--> statement-breakpoint
CREATE INDEX `paymentsByRep` ON `payments` (`repId`,`at`);--> statement-breakpoint
CREATE TABLE `pendingInvoiceShares` (
	`invoiceId` text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE `contactLists` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` text NOT NULL,
	`name` text NOT NULL,
	`kind` text NOT NULL,
	`criteria` text,
	`createdBy` text NOT NULL,
	`createdAt` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `listMemberships` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` text NOT NULL,
	`listId` text NOT NULL,
	`contactId` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `listMembershipsByList` ON `listMemberships` (`listId`,`contactId`);--> statement-breakpoint
CREATE TABLE `mediaAssets` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` text NOT NULL,
	`contactId` text,
	`type` text NOT NULL,
	`name` text NOT NULL,
	`mimeType` text NOT NULL,
	`sizeBytes` integer NOT NULL,
	`url` text,
	`uploadState` text DEFAULT 'pending' NOT NULL,
	`createdBy` text NOT NULL,
	`createdAt` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `mediaAssetsByContact` ON `mediaAssets` (`contactId`,`createdAt`);--> statement-breakpoint
CREATE TABLE `mediaUploads` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`mimeType` text NOT NULL,
	`sizeBytes` integer NOT NULL,
	`attempts` integer DEFAULT 0 NOT NULL,
	`errorCode` text
);
--> statement-breakpoint
CREATE TABLE `bulkSends` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` text NOT NULL,
	`channel` text NOT NULL,
	`listName` text NOT NULL,
	`templateName` text NOT NULL,
	`status` text DEFAULT 'active' NOT NULL,
	`retriedAt` text,
	`createdBy` text NOT NULL,
	`createdAt` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `emailMessages` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` text NOT NULL,
	`senderId` text NOT NULL,
	`contactId` text NOT NULL,
	`bulkSendId` text,
	`recipient` text NOT NULL,
	`status` text DEFAULT 'queued' NOT NULL,
	`reason` text,
	`createdAt` text NOT NULL,
	`activityId` text,
	`subject` text DEFAULT '' NOT NULL,
	`body` text DEFAULT '' NOT NULL,
	`mediaId` text
);
--> statement-breakpoint
CREATE INDEX `emailMessagesByBulkSend` ON `emailMessages` (`bulkSendId`,`status`,`reason`);--> statement-breakpoint
CREATE TABLE `emailOptOuts` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` text NOT NULL,
	`email` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `emailOptOutsByEmail` ON `emailOptOuts` (`email`);--> statement-breakpoint
CREATE TABLE `queuedTexts` (
	`sequence` integer PRIMARY KEY NOT NULL,
	`bulkSendId` text NOT NULL,
	`contactId` text NOT NULL,
	`recipient` text NOT NULL,
	`body` text NOT NULL,
	`mediaId` text,
	`status` text DEFAULT 'queued' NOT NULL,
	`reason` text
);
--> statement-breakpoint
CREATE INDEX `queuedTextsByBulkSend` ON `queuedTexts` (`bulkSendId`,`status`);--> statement-breakpoint
CREATE TABLE `pendingTexts` (
	`id` text PRIMARY KEY NOT NULL,
	`activity` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `cachedReports` (
	`cacheKey` text PRIMARY KEY NOT NULL,
	`period` text NOT NULL,
	`data` text NOT NULL,
	`fetchedAt` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `sentOps` (
	`sequence` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`id` text NOT NULL,
	`actionId` text NOT NULL,
	`entity` text NOT NULL,
	`recordId` text NOT NULL,
	`op` text NOT NULL,
	`isCreate` integer NOT NULL,
	`payload` text NOT NULL,
	`updatedAt` text NOT NULL,
	`sentAtMs` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `sentOpsByTime` ON `sentOps` (`sentAtMs`);--> statement-breakpoint
CREATE TABLE `syncOps` (
	`sequence` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`id` text NOT NULL,
	`actionId` text NOT NULL,
	`entity` text NOT NULL,
	`recordId` text NOT NULL,
	`op` text NOT NULL,
	`isCreate` integer NOT NULL,
	`payload` text NOT NULL,
	`updatedAt` text NOT NULL,
	`attempts` integer DEFAULT 0 NOT NULL,
	`status` text DEFAULT 'pending' NOT NULL,
	`errorCode` text
);
--> statement-breakpoint
CREATE INDEX `syncOpsByStatus` ON `syncOps` (`status`);--> statement-breakpoint
CREATE TABLE `syncState` (
	`id` integer PRIMARY KEY NOT NULL,
	`cursor` text NOT NULL,
	`epoch` text,
	`isDownloadComplete` integer NOT NULL,
	`clockOffsetMs` integer NOT NULL,
	`lastSyncedAt` text
);
--> statement-breakpoint
CREATE TABLE `shownReminders` (
	`taskId` text NOT NULL,
	`triggerTimeMs` integer NOT NULL,
	PRIMARY KEY(`taskId`, `triggerTimeMs`)
);
--> statement-breakpoint
CREATE TABLE `tasks` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` text NOT NULL,
	`ownerId` text NOT NULL,
	`contactId` text,
	`title` text NOT NULL,
	`dueAt` text NOT NULL,
	`remindMinutesBefore` integer,
	`done` integer DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE INDEX `tasksByOwner` ON `tasks` (`ownerId`,`done`,`dueAt`);--> statement-breakpoint
CREATE INDEX `tasksByContact` ON `tasks` (`contactId`);--> statement-breakpoint
CREATE TABLE `templates` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` text NOT NULL,
	`name` text NOT NULL,
	`channel` text NOT NULL,
	`subject` text,
	`body` text NOT NULL,
	`mediaId` text,
	`createdBy` text NOT NULL
);
