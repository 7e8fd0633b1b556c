// Package seed creates companies with test logins and invented data.
package seed

import (
	"context"
	"crypto/rand"
	"strings"
	"sync"

	"github.com/google/uuid"
	"github.com/oapi-codegen/nullable"

	"zeemplan/server/dev/devapp"
	"zeemplan/server/internal/account"
	"zeemplan/server/internal/contract"
	"zeemplan/server/internal/model"
)

// Password is the password of every seeded user.
const Password = "zeemplan-dev"

var getPasswordHash = sync.OnceValues(func() (string, error) { return account.HashPassword(Password) })

var settingsByCountry = map[contract.Country]contract.CompanyPatch{
	contract.CountryNL: {
		Name: new("Glashelder Zwolle"), Street: new("Ceintuurbaan 14"), Postcode: new("8024 AA"), City: new("Zwolle"),
		VATNumber: new("NL004495445B01"), CocNumber: new("69599084"), IBAN: new("NL91ABNA0417164300"),
		GAccountIBAN: nullable.NewNullableWithValue("NL20INGB0001234567"),
		Phone:        nullable.NewNullableWithValue("038 123 4567"),
		ReplyToEmail: nullable.NewNullableWithValue("info@glashelder.example"),
		AnnounceSMS:  new(true),
	},
	contract.CountryBE: {
		Name: new("Ruitenwas Peeters"), Street: new("Meir 12"), Postcode: new("2000"), City: new("Antwerpen"),
		VATNumber: new("BE0428759497"), CocNumber: new("0428759497"), IBAN: new("BE32123456789002"),
		GAccountIBAN: nullable.NewNullableWithValue("BE68539007547034"),
		ReplyToEmail: nullable.NewNullableWithValue("info@peeters.example"),
		LegalFooter:  nullable.NewNullableWithValue("Ruitenwas Peeters BV · RPR Antwerpen"),
		AnnounceSMS:  new(true),
	},
}

// Login is a seeded user's credentials.
type Login struct {
	ID       uuid.UUID `json:"id"`
	Email    string    `json:"email"`
	Password string    `json:"password"`
}

// Company is a seeded company.
type Company struct {
	ID       uuid.UUID        `json:"id"`
	Country  contract.Country `json:"country"`
	Admin    Login            `json:"admin"`
	Employee Login            `json:"employee"`
}

// GetAdminActor returns the actor with which to call services as the company's admin.
func (c Company) GetAdminActor() model.Actor {
	return model.Actor{UserID: c.Admin.ID, CompanyID: c.ID, Role: contract.RoleAdmin, Country: c.Country}
}

// CreateEmptyCompany creates a company with complete settings, an admin, an employee and no relations.
func CreateEmptyCompany(ctx context.Context, application *devapp.App, country contract.Country) (Company, error) {
	domain := "@" + strings.ToLower(rand.Text()[:10]) + ".example"
	return createCompany(ctx, application, country, "marit"+domain, "daan"+domain)
}

// CreateUser adds a confirmed user who signs in with Password.
func CreateUser(ctx context.Context, application *devapp.App, companyID uuid.UUID, role contract.Role, name, email string) (Login, error) {
	passwordHash, err := getPasswordHash()
	if err != nil {
		return Login{}, err
	}
	user, err := application.Accounts.CreateUser(ctx, model.User{
		CompanyID: companyID, Role: role, Name: name, Email: email, Language: contract.LanguageNL,
		PasswordHash: &passwordHash, EmailConfirmedAt: new(application.Clock.Now()),
	})
	return Login{ID: user.ID, Email: email, Password: Password}, err
}

func createCompany(ctx context.Context, application *devapp.App, country contract.Country, adminEmail, employeeEmail string) (Company, error) {
	settings := settingsByCountry[country]
	stored, err := application.Accounts.CreateCompany(ctx, *settings.Name, country, contract.LanguageNL)
	if err != nil {
		return Company{}, err
	}
	company := Company{ID: stored.ID, Country: country}
	if company.Admin, err = CreateUser(ctx, application, company.ID, contract.RoleAdmin, "Marit Kuipers", adminEmail); err != nil {
		return Company{}, err
	}
	if company.Employee, err = CreateUser(ctx, application, company.ID, contract.RoleEmployee, "Daan Visser", employeeEmail); err != nil {
		return Company{}, err
	}
	_, err = application.Accounts.UpdateCompany(ctx, company.GetAdminActor(), settings)
	return company, err
}
