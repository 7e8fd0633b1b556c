package seed

import (
	"context"
	"math/rand/v2"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"zeemplan/server/dev/devapp"
	"zeemplan/server/internal/calendar"
	"zeemplan/server/internal/contract"
	"zeemplan/server/internal/model"
)

// The logins of the demo company.
const (
	DemoAdminEmail    = "marit@glashelder.example"
	DemoEmployeeEmail = "daan@glashelder.example"
)

// demoSeeder fills the demo company through the services, so that its data obeys the rules.
type demoSeeder struct {
	*devapp.App
	actor       model.Actor
	today       calendar.Date
	random      *rand.Rand
	employeeIDs []uuid.UUID
	categoryIDs map[string]uuid.UUID
}

// EnsureDemoCompany creates the demo company around today's date, unless it exists.
func EnsureDemoCompany(ctx context.Context, application *devapp.App) error {
	return application.Database.RunInTransaction(ctx, func(ctx context.Context, tx *gorm.DB) error {
		var userCount int64
		if err := tx.Model(&model.User{}).Where("email = ?", DemoAdminEmail).Count(&userCount).Error; err != nil || userCount > 0 {
			return err
		}
		seeder, err := newDemoSeeder(ctx, application)
		if err != nil {
			return err
		}
		if err := seeder.seedRelations(ctx); err != nil {
			return err
		}
		if err := seeder.seedAbsences(ctx); err != nil {
			return err
		}
		// The planner needs statistics of the rows that this transaction has inserted.
		if err := tx.Exec("ANALYZE").Error; err != nil {
			return err
		}
		if err := seeder.seedProgress(tx); err != nil {
			return err
		}
		return seeder.seedInvoices(ctx)
	})
}

func newDemoSeeder(ctx context.Context, application *devapp.App) (*demoSeeder, error) {
	company, err := createCompany(ctx, application, contract.CountryNL, DemoAdminEmail, DemoEmployeeEmail)
	if err != nil {
		return nil, err
	}
	seeder := &demoSeeder{
		App:         application,
		actor:       company.GetAdminActor(),
		today:       calendar.GetToday(application.Clock),
		random:      rand.New(rand.NewPCG(1, 2)),
		employeeIDs: []uuid.UUID{company.Employee.ID},
		categoryIDs: map[string]uuid.UUID{},
	}
	for _, cleaner := range [][2]string{{"Sanne Bakker", "sanne@glashelder.example"}, {"Youssef Amrani", "youssef@glashelder.example"}} {
		login, err := CreateUser(ctx, application, company.ID, contract.RoleEmployee, cleaner[0], cleaner[1])
		if err != nil {
			return nil, err
		}
		seeder.employeeIDs = append(seeder.employeeIDs, login.ID)
	}
	categories, err := application.Accounts.ListCategories(ctx, seeder.actor)
	for _, category := range categories.Items {
		seeder.categoryIDs[category.Name] = category.ID
	}
	if err != nil {
		return nil, err
	}
	// The owner cleans only now and then, and the cleaners also work a short weekend shift.
	return seeder, application.Database.WithContext(ctx).Exec(`
		UPDATE employee_capacities SET minutes = CASE WHEN user_id = ? THEN 0 WHEN weekday > 5 THEN 120 ELSE 420 END
		WHERE company_id = ?`, company.Admin.ID, company.ID).Error
}

// seedProgress finishes past work, leaving a few assignments overdue or skipped.
func (s *demoSeeder) seedProgress(tx *gorm.DB) error {
	return tx.Exec(`
		WITH ranked AS (
			SELECT id, row_number() OVER (ORDER BY date DESC, id) AS rank FROM assignments WHERE company_id = @company AND date < @today
		)
		UPDATE assignments SET
			status = CASE WHEN rank IN (9, 21) THEN 'skipped' ELSE 'done' END,
			skip_reason = CASE rank WHEN 9 THEN 'Niemand thuis' WHEN 21 THEN 'Hek op slot' END,
			done_at = CASE WHEN rank NOT IN (9, 21) THEN date + interval '11 hours' END
		FROM ranked WHERE ranked.id = assignments.id AND rank NOT IN (4, 13, 17)`,
		map[string]any{"company": s.actor.CompanyID, "today": s.today}).Error
}
