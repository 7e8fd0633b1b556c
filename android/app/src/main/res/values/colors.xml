<resources>
    <!-- The same values as src/theme/colors.ts. -->
    <color name="brand">#0369A1</color>
    <color name="page">#F9FAFB</color>
</resources>
