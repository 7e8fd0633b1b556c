package accountpages

import (
	"net/http"

	"github.com/labstack/echo/v5"

	"zeemplan/server/internal/account"
	"zeemplan/server/internal/contract"
)

func (handlers) showSignUp(c *echo.Context) error {
	return renderPage(c, http.StatusOK, buildSignUpForm())
}

func (h handlers) submitSignUp(c *echo.Context) error {
	input := account.SignUpInput{
		CompanyName: readField(c, "companyName"),
		Country:     contract.Country(readField(c, "country")),
		Language:    selectLanguage(c),
		Name:        readField(c, "name"),
		Email:       readField(c, "email"),
		Password:    readField(c, "password"),
	}
	if err := h.accounts.SignUp(c.Request().Context(), input); err != nil {
		return renderRejectedForm(c, buildSignUpForm(), err)
	}
	return renderPage(c, http.StatusOK, page{
		Symbol:  "mail",
		Title:   text{"Bevestig je e-mailadres", "Confirm your e-mail address"},
		Subject: input.Email,
		Introduction: text{
			"We hebben je een e-mail met een link gestuurd. Niets ontvangen? Kijk bij je spam, of meld je opnieuw aan.",
			"We have sent you an e-mail with a link. If it does not arrive, check your spam folder or sign up again."},
		Links: []link{{signUpPath, text{"Opnieuw aanmelden", "Sign up again"}}, signInLink},
	})
}

func buildSignUpForm() page {
	return page{
		Title:        text{"Account aanmaken", "Create your account"},
		Introduction: text{"Planning en facturen voor glazenwassers en schoonmaakbedrijven.", "Planning and invoices for window cleaners and cleaning companies."},
		Fields: []field{
			{Name: "companyName", Type: "text", Autocomplete: "organization", Label: text{"Bedrijfsnaam", "Company name"}},
			{Name: "country", Label: text{"Land van vestiging", "Country"}, Options: []option{
				{string(contract.CountryNL), text{"Nederland", "Netherlands"}},
				{string(contract.CountryBE), text{"België", "Belgium"}},
			}},
			{Name: "name", Type: "text", Autocomplete: "name", Label: text{"Je naam", "Your name"}},
			emailField,
			passwordField,
		},
		Submit: text{"Account aanmaken", "Create account"},
		Links:  []link{signInLink, forgotPasswordLink},
	}
}
