package accountpages

import (
	"fmt"

	"zeemplan/server/internal/account"
)

var (
	emailField = field{Name: "email", Type: "email", Autocomplete: "username", Label: text{"E-mailadres", "E-mail"}}

	passwordField = field{
		Name: "password", Type: "password", Autocomplete: "new-password", MinLength: account.MinPasswordLength,
		Label: text{"Kies een wachtwoord", "Choose a password"},
		Hint: text{
			fmt.Sprintf("Minstens %d tekens.", account.MinPasswordLength),
			fmt.Sprintf("At least %d characters.", account.MinPasswordLength)},
	}

	signInLink         = link{appPath, text{"Inloggen", "Sign in"}}
	forgotPasswordLink = link{forgotPasswordPath, text{"Wachtwoord vergeten?", "Forgot password?"}}
)
