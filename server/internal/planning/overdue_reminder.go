package planning

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"zeemplan/server/internal/calendar"
	"zeemplan/server/internal/contract"
	"zeemplan/server/internal/database"
	"zeemplan/server/internal/events"
	"zeemplan/server/internal/model"
	"zeemplan/server/internal/outbox"
)

const (
	reminderHour     = 8
	reminderDayCount = 7
)

type reminderText struct{ singularSubject, pluralSubject, body string }

var reminderTexts = map[contract.Language]reminderText{
	contract.LanguageNL: {
		"1 opdracht is achterstallig", "%d opdrachten zijn achterstallig",
		"Goedemorgen %s,\n\n%s. Open de planning in Zeemplan om het werk af te melden of te verplaatsen.\n\nJe zet deze e-mail uit in de app, onder Meer.\n",
	},
	contract.LanguageEN: {
		"1 assignment is overdue", "%d assignments are overdue",
		"Good morning %s,\n\n%s. Open the planning in Zeemplan to mark the work as done or to move it.\n\nYou can turn this e-mail off in the app, under More.\n",
	},
}

type companyOverdueCount struct {
	CompanyID uuid.UUID
	Count     int
}

// ListOverdueCounts returns the count that each of the next seven reminders would have if no more
// work were finished. A phone schedules its notifications from it.
func (s *Service) ListOverdueCounts(ctx context.Context, actor model.Actor) (contract.OverdueCountList, error) {
	firstDate := calendar.GetToday(s.clock)
	if !getReminderTime(firstDate).After(s.clock.Now()) {
		firstDate = firstDate.AddDays(1)
	}
	days, err := database.FindAll[struct {
		Date  calendar.Date
		Count int
	}](selectOverdueOn(s.db.WithContext(ctx), firstDate.AddDays(reminderDayCount-1)).
		Select("date, count(*) AS count").Where("company_id = ?", actor.CompanyID).Group("date"))
	items := make([]contract.OverdueCount, reminderDayCount)
	for index := range items {
		date := firstDate.AddDays(index)
		items[index].RemindAt = getReminderTime(date)
		for _, day := range days {
			if day.Date.Before(date) {
				items[index].Count += day.Count
			}
		}
	}
	return contract.OverdueCountList{Items: items}, err
}

// SendOverdueReminders publishes each company's overdue count and e-mails it, once a day, to the
// admins who have that turned on.
func (s *Service) SendOverdueReminders(ctx context.Context) error {
	today := calendar.GetToday(s.clock)
	counts, err := database.FindAll[companyOverdueCount](
		selectOverdueOn(s.db.WithContext(ctx), today).Select("company_id, count(*) AS count").Group("company_id"))
	if err != nil {
		return err
	}
	var errs []error
	for _, count := range counts {
		err := s.db.RunInTransaction(ctx, func(_ context.Context, tx *gorm.DB) error { return remindAdmins(tx, count, today) })
		if err != nil {
			errs = append(errs, fmt.Errorf("remind company %s: %w", count.CompanyID, err))
		}
	}
	return errors.Join(errs...)
}

func remindAdmins(tx *gorm.DB, overdue companyOverdueCount, today calendar.Date) error {
	admins, err := database.FindAll[model.User](tx.Where(
		"company_id = ? AND role = 'admin' AND active AND overdue_email AND email_confirmed_at IS NOT NULL", overdue.CompanyID))
	if err != nil {
		return err
	}
	for _, admin := range admins {
		text := reminderTexts[admin.Language]
		subject := text.singularSubject
		if overdue.Count > 1 {
			subject = fmt.Sprintf(text.pluralSubject, overdue.Count)
		}
		_, err := outbox.Enqueue(tx, outbox.Message{
			CompanyID:        admin.CompanyID,
			DeduplicationKey: fmt.Sprintf("overdue:%s:%s", admin.ID, today),
			Channel:          contract.ChannelEmail,
			Recipient:        admin.Email,
			SenderName:       "Zeemplan",
			Subject:          subject,
			Body:             fmt.Sprintf(text.body, admin.Name, subject),
		})
		if err != nil {
			return err
		}
	}
	return events.PublishOverdueCount(tx, overdue.CompanyID, overdue.Count)
}

func selectOverdueOn(db *gorm.DB, date calendar.Date) *gorm.DB {
	return db.Table("assignments").Where(buildOverdueCondition(date))
}

func getReminderTime(date calendar.Date) time.Time {
	year, month, day := date.Time().Date()
	return time.Date(year, month, day, reminderHour, 0, 0, 0, calendar.Location)
}
