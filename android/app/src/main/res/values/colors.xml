<resources>
    <color name="page">#FCFBF9</color>
</resources>
