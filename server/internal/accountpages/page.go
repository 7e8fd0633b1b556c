package accountpages

import (
	"bytes"
	_ "embed" // Enables the go:embed directive.
	"html/template"
	"net/url"

	"github.com/labstack/echo/v5"
	"github.com/labstack/echo/v5/middleware"
	"golang.org/x/text/language"

	"zeemplan/server/internal/contract"
)

//go:embed page.html
var pageSource string

var (
	pageTemplate    = template.Must(template.New("page").Parse(pageSource))
	languageMatcher = language.NewMatcher([]language.Tag{language.Dutch, language.English})
)

// text is a message in each language.
type text struct{ nl, en string }

// page is the content of any account page. One with Fields has a form.
type page struct {
	Title, Introduction text
	// Subject names the company or address that the page is about.
	Subject string
	// Symbol is "success", "mail" or "warning", above the title of a page without a form.
	Symbol string
	Fields []field
	Submit text
	// Action is the main link of a page without a form.
	Action *link
	Links  []link
}

type field struct {
	Name, Type, Autocomplete string
	Label, Hint, Error       text
	Value                    string
	MinLength                int
	IsReadOnly               bool
	Options                  []option
}

type option struct {
	Value string
	Label text
}

type link struct {
	Path  string
	Label text
}

// view is the data of page.html.
type view struct {
	page
	Language  contract.Language
	CSRFToken any
	path      string
	token     string
}

// Translate returns message in the view's language.
func (v view) Translate(message text) string {
	if v.Language == contract.LanguageEN {
		return message.en
	}
	return message.nl
}

// BuildPageURL returns the URL of the current page in a language.
func (v view) BuildPageURL(pageLanguage contract.Language) string {
	query := url.Values{"lang": {string(pageLanguage)}}
	if v.token != "" {
		query.Set("token", v.token)
	}
	return v.path + "?" + query.Encode()
}

// BuildLinkURL returns the URL of target, which keeps the language if it is an account page.
func (v view) BuildLinkURL(target link) string {
	if target.Path == appPath {
		return appPath
	}
	return target.Path + "?lang=" + string(v.Language)
}

func renderPage(c *echo.Context, status int, content page) error {
	var html bytes.Buffer
	err := pageTemplate.Execute(&html, view{
		page: content, Language: selectLanguage(c), CSRFToken: c.Get(middleware.DefaultCSRFConfig.ContextKey),
		path: c.Path(), token: c.QueryParam("token"),
	})
	if err != nil {
		return err
	}
	c.Response().Header().Set(echo.HeaderCacheControl, "no-store")
	return c.HTMLBlob(status, html.Bytes())
}

// selectLanguage prefers the lang parameter, then Accept-Language, then Dutch.
func selectLanguage(c *echo.Context) contract.Language {
	_, index := language.MatchStrings(languageMatcher, c.QueryParam("lang"), c.Request().Header.Get("Accept-Language"))
	return []contract.Language{contract.LanguageNL, contract.LanguageEN}[index]
}
