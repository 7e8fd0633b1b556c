package app

import (
	"zeemplan/server/internal/announcement"
	"zeemplan/server/internal/api"
	"zeemplan/server/internal/scheduler"
)

func listJobs(services api.Services) []scheduler.Job {
	return []scheduler.Job{
		{Name: "send-announcements", Schedule: announcement.Schedule, Run: services.Announcements.QueueDueMessages},
		{Name: "extend-series", Schedule: "15 3 * * *", Run: services.Planning.ExtendSeries},
		{Name: "count-overdue-assignments", Schedule: "0 8 * * *", Run: services.Planning.SendOverdueReminders},
		{Name: "delete-former-assignments", Schedule: "45 4 * * *", Run: services.Planning.DeleteFormerAssignments},
		{Name: "delete-expired-records", Schedule: "30 4 * * *", Run: services.Accounts.DeleteExpiredRecords},
	}
}
