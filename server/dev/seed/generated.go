package seed

import (
	"context"
	_ "embed"
	"fmt"
	"math/rand/v2"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"zeemplan/server/dev/devapp"
	"zeemplan/server/internal/calendar"
	"zeemplan/server/internal/contract"
	"zeemplan/server/internal/database"
	"zeemplan/server/internal/model"
	"zeemplan/server/internal/planning"
	"zeemplan/server/internal/relation"
)

// minAnalyzedCustomerCount is the size from which the history statements need planner statistics
// that include the new company. For a smaller one, ANALYZE takes longer than a poor plan.
const minAnalyzedCustomerCount = 1000

//go:embed generated_history.sql
var historyStatements string

// Size is the size of a generated company. Each customer has about 13 assignments a year.
type Size struct {
	CustomerCount int
	EmployeeCount int
}

// generator builds one company's rows in memory.
type generator struct {
	actor       model.Actor
	today       calendar.Date
	random      *rand.Rand
	employeeIDs []uuid.UUID
	categories  []contract.Category

	relations []model.Relation
	objects   []model.Object
	orders    []model.Order
	series    []planning.NewSeries
}

// GenerateCompany creates a company with a year of finished, invoiced work and a year of planning.
// The same randomSeed gives the same data. Its past invoices have no stored PDF.
func GenerateCompany(ctx context.Context, application *devapp.App, size Size, randomSeed uint64) (Company, error) {
	company, err := CreateEmptyCompany(ctx, application, contract.CountryNL)
	if err != nil {
		return Company{}, err
	}
	categories, err := application.Accounts.ListCategories(ctx, company.GetAdminActor())
	if err != nil {
		return Company{}, err
	}
	g := generator{
		actor: company.GetAdminActor(), today: calendar.GetToday(application.Clock), random: rand.New(rand.NewPCG(randomSeed, 0)),
		employeeIDs: []uuid.UUID{company.Employee.ID}, categories: categories.Items,
	}
	for index := 1; index < size.EmployeeCount; index++ {
		email := fmt.Sprintf("%d.%s", index, company.Employee.Email)
		login, err := CreateUser(ctx, application, company.ID, contract.RoleEmployee, "Sam "+g.pickText(surnames), email)
		if err != nil {
			return Company{}, err
		}
		g.employeeIDs = append(g.employeeIDs, login.ID)
	}
	for index := range size.CustomerCount {
		if err := g.addCustomer(index); err != nil {
			return Company{}, err
		}
	}
	return company, g.insertRows(application.Database.WithContext(ctx))
}

func (g *generator) pickText(texts []string) string { return texts[g.random.IntN(len(texts))] }

func (g *generator) addCustomer(index int) error {
	customer := relation.NewRelation(g.actor)
	customer.Name, customer.City = "Fam. "+g.pickText(surnames), "Zwolle"
	customer.Street = fmt.Sprintf("%s %d", g.pickText(streets), 1+g.random.IntN(300))
	customer.Postcode = fmt.Sprintf("%d A%c", 8000+g.random.IntN(100), 'A'+g.random.IntN(26))
	customer.Email, customer.Phone = new(fmt.Sprintf("klant%d@example.com", index)), new(fmt.Sprintf("+316123%05d", index))
	if err := relation.NormalizeRelation(&customer); err != nil {
		return err
	}
	object := model.Object{ID: database.NewID(), CompanyID: customer.CompanyID, RelationID: customer.ID, Label: "Woning"}
	relation.NormalizeObject(&object, customer)
	order := relation.NewOrder(g.actor)
	order.ObjectID, order.CategoryID = object.ID, &g.categories[g.random.IntN(len(g.categories))].ID
	order.Description, order.AmountCents = "Ramen buitenzijde", 1500+250*g.random.Int64N(30)
	if err := relation.NormalizeOrder(&order, g.actor.Country); err != nil {
		return err
	}
	series := g.buildSeries(object)
	if err := planning.NormalizeRule(&series, g.today); err != nil {
		return err
	}
	g.relations, g.objects, g.orders = append(g.relations, customer), append(g.objects, object), append(g.orders, order)
	g.series = append(g.series, planning.NewSeries{Series: series, OrderIDs: []uuid.UUID{order.ID}, FirstDate: series.StartDate})
	return nil
}

func (g *generator) buildSeries(object model.Object) model.Series {
	series := model.Series{
		ID: database.NewID(), CompanyID: object.CompanyID, ObjectID: object.ID,
		EmployeeID: g.employeeIDs[g.random.IntN(len(g.employeeIDs))], Minutes: 15 + 5*g.random.IntN(8),
		StartDate: g.today.AddMonths(-12).AddDays(g.random.IntN(28)), Weekday: new(1 + g.random.IntN(5)),
		Recurrence: contract.RecurrenceWeek, Interval: 1,
	}
	switch percentile := g.random.IntN(100); {
	case percentile < 50:
		series.Interval = 4
	case percentile < 65:
		series.Interval = 8
	case percentile < 73:
		series.Interval = 2
	case percentile < 85:
		series.Recurrence = contract.RecurrenceMonth
	case percentile < 93:
		series.Recurrence = contract.RecurrenceWeekNumbers
		for week := 1 + g.random.IntN(8); week <= 52; week += 8 {
			series.WeekNumbers = append(series.WeekNumbers, week)
		}
	case percentile < 96:
		series.Recurrence, series.Interval = contract.RecurrenceDay, 30
	case percentile < 98:
		series.Recurrence = contract.RecurrenceNone
	}
	return series
}

func (g *generator) insertRows(tx *gorm.DB) error {
	for _, rows := range []any{&g.relations, &g.objects, &g.orders} {
		if err := tx.Create(rows).Error; err != nil {
			return err
		}
	}
	if err := planning.InsertSeries(tx, g.series, g.today); err != nil {
		return err
	}
	if len(g.relations) >= minAnalyzedCustomerCount {
		if err := AnalyzeTables(tx); err != nil {
			return err
		}
	}
	for statement := range strings.SplitSeq(strings.TrimSuffix(historyStatements, ";\n"), ";\n") {
		if err := tx.Exec(statement, map[string]any{"company": g.actor.CompanyID, "today": g.today}).Error; err != nil {
			return err
		}
	}
	return nil
}

// AnalyzeTables updates the planner statistics of the tables that GenerateCompany fills first.
func AnalyzeTables(tx *gorm.DB) error {
	return tx.Exec("ANALYZE assignments, assignment_lines, relations, objects").Error
}
