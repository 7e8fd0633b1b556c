// Package scheduler runs jobs on cron schedules in the companies' time zone.
package scheduler

import (
	"context"
	"fmt"
	"log/slog"

	"github.com/robfig/cron/v3"

	"zeemplan/server/internal/calendar"
)

// Job is recurring work. Every instance runs every job, so Run must be safe to repeat and to run
// concurrently. Avoid 02:00 to 02:59, which clock changes skip or repeat.
type Job struct {
	Name     string
	Schedule string
	Run      func(ctx context.Context) error
}

// Run runs jobs on their schedules. It returns when ctx has ended and the running jobs have stopped.
func Run(ctx context.Context, jobs []Job) error {
	logger := cron.PrintfLogger(slog.NewLogLogger(slog.Default().Handler(), slog.LevelError))
	runner := cron.New(cron.WithLocation(calendar.Location), cron.WithChain(cron.SkipIfStillRunning(logger), cron.Recover(logger)))
	for _, job := range jobs {
		_, err := runner.AddFunc(job.Schedule, func() {
			if err := job.Run(ctx); err != nil {
				slog.Error("job failed", "job", job.Name, "error", err)
			}
		})
		if err != nil {
			return fmt.Errorf("schedule job %s: %w", job.Name, err)
		}
	}
	runner.Start()
	<-ctx.Done()
	<-runner.Stop().Done()
	return nil
}
